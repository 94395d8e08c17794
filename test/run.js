// Usage: node test/run.js [unit|screens|emulators|e2e] [arguments for that suite's runner]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { findChromium } from '../dev/chromium.js';
import { ROOT_DIRECTORY } from '../dev/stack/config.js';
import { CommandError, runCommand, startProcess } from '../dev/stack/processes.js';
import { serveAppExport } from '../dev/stack/serveAppExport.js';
import { startEmulators } from '../dev/stack/startEmulators.js';

const TEST_PORT_OFFSET = 10_000;
const UNIT_DIRECTORIES = ['core', 'backend', 'dev', 'bench', 'test/fakes'];
const EMULATOR_DIRECTORIES = ['test/rules', 'test/integration'];

let emulators;
let appExport;
const ensureEmulators = () => (emulators ??= startEmulators());
const ensureServers = () => Promise.all([ensureEmulators(), (appExport ??= serveAppExport())]);

function findTestFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(directory, file));
}

function runNodeTests(directories, filters) {
  const files = directories
    .flatMap(findTestFiles)
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
  if (files.length === 0) throw new CommandError(`No test file matches "${filters.join(' ')}".`);
  return startProcess(process.execPath, [
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=2',
    ...files,
  ]).exited;
}

function runPackageBinary(name, args) {
  return startProcess(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), args).exited;
}

/** Each suite resolves to its exit code. */
const SUITES = {
  unit: (args) => runNodeTests(UNIT_DIRECTORIES, args),
  screens: (args) => runPackageBinary('jest', args),
  async emulators(args) {
    await ensureEmulators();
    return runNodeTests(EMULATOR_DIRECTORIES, args);
  },
  async e2e(args) {
    await ensureServers();
    return runPackageBinary('playwright', ['test', ...args]);
  },
};

runCommand(async () => {
  process.env.BARAZDA_PORT_OFFSET ??= TEST_PORT_OFFSET;
  const [selectedName, ...args] = process.argv.slice(2);
  const allNames = Object.keys(SUITES);
  if (selectedName && !allNames.includes(selectedName)) {
    throw new CommandError(`Unknown suite "${selectedName}"; expected ${allNames.join(', ')}.`);
  }
  const names = selectedName ? [selectedName] : allNames;
  if (names.includes('e2e')) {
    if (!findChromium()) {
      throw new CommandError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    // Not awaited: the export is mostly single-threaded, so it runs beside the earlier suites.
    ensureServers();
  }

  const failedNames = [];
  for (const name of names) {
    console.error(`\n== Suite: ${name} ==`);
    if ((await SUITES[name](args)) !== 0) failedNames.push(name);
  }
  // Last, because it checks the queries that the suites have sent to the emulator.
  if (!selectedName && (await runNodeTests(['test/indexes'], [])) !== 0)
    failedNames.push('indexes');
  if (failedNames.length > 0) throw new CommandError(`\nFailed suites: ${failedNames.join(', ')}`);
  console.error(`\nPassed suites: ${names.join(', ')}`);
});
