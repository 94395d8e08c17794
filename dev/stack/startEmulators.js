import { openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { getAuthEmulatorUrl, PROJECT_ID } from '../project.js';
import {
  createEmulatorConfig,
  createTemporaryDirectory,
  getPortOffset,
  getPorts,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
} from './config.js';
import { checkEmulatorTools, checkPortIsFree } from './prerequisites.js';
import { addCleanupTask, CommandError, startProcess } from './processes.js';

const START_TIMEOUT_S = 240;

/** The file must be in the root, since the CLI resolves the paths in it from its directory. */
function writeConfigFile(host) {
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${getPortOffset()}.json`);
  writeFileSync(configPath, JSON.stringify(createEmulatorConfig(host)));
  addCleanupTask(() => rmSync(configPath, { force: true }));
  return configPath;
}

async function waitUntilReady(exited, logPath) {
  const deadlineMs = Date.now() + START_TIMEOUT_S * 1000;
  for (;;) {
    const hasExited = await Promise.race([exited.then(() => true), setTimeout(250, false)]);
    const log = readFileSync(logPath, 'utf8');
    if (hasExited || log.includes('Failed to load function') || Date.now() > deadlineMs) {
      throw new CommandError(`${log}\nThe emulators did not start; their output is above.`);
    }
    if (log.includes('All emulators ready')) return;
  }
}

/** Makes a failed sign-in answer `auth/invalid-credential`, as a production project does. */
async function enableEmailPrivacy() {
  await fetch(getAuthEmulatorUrl(LOOPBACK_HOST, getPorts().auth, 'config'), {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

/** Starts the emulators until the command ends, and returns `{ exited, logPath }`. */
export async function startEmulators({ host = LOOPBACK_HOST, extraArguments = [] } = {}) {
  checkEmulatorTools();
  for (const [name, port] of Object.entries(getPorts())) await checkPortIsFree(host, port, name);

  console.error('Starting the Firebase emulators…');
  const temporaryDirectory = createTemporaryDirectory();
  const logPath = path.join(temporaryDirectory, 'emulators.log');
  const { exited } = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${writeConfigFile(host)}`,
      ...extraArguments,
    ],
    {
      output: openSync(logPath, 'w'),
      env: {
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: START_TIMEOUT_S,
        // Each concurrent invocation is a Node process; the default of 50 can exhaust the memory.
        FUNCTIONS_EMULATOR_PARALLEL: 8,
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  await waitUntilReady(exited, logPath);
  await enableEmailPrivacy();
  return { exited, logPath };
}
