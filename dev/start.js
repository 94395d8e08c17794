import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/accounts.js';
import { getWebsiteUrl } from './project.js';
import { getPorts, LOOPBACK_HOST } from './stack/config.js';
import { addCleanupTask, CommandError, runCommand } from './stack/processes.js';
import { startEmulators } from './stack/startEmulators.js';
import { startExpo } from './stack/startExpo.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');
const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'emulators');
/** Written after the seed, so that the data of an interrupted first run is not loaded. */
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');

function findLanAddress() {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(os.networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new CommandError('--lan needs a network connection with an IPv4 address.');
  return address;
}

/** Requests the web bundle as a browser would, so that the printed address opens at once. */
async function buildWebBundle(appUrl) {
  let page;
  while (!(page = await fetch(appUrl).catch(() => null))) await setTimeout(250);
  const [, bundlePath] = (await page.text()).match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

async function seedEmulators() {
  console.log('Creating the demo farm…');
  rmSync(SEED_MARKER_PATH, { force: true });
  const { seedDemoFarm } = await import('./demo/seedDemoFarm.js');
  await seedDemoFarm();
  writeFileSync(SEED_MARKER_PATH, '');
}

function printSummary({ host, isLan, logPath }) {
  const ports = getPorts();
  const rows = [
    ['App', `http://${host}:${ports.app}`],
    ...(isLan ? [['Expo Go', `exp://${host}:${ports.app}`]] : []),
    ['Website', `${getWebsiteUrl(host, ports.functions)}/register`],
    ...Object.values(DEMO_ACCOUNTS).map(({ displayName, email }) => [
      displayName,
      `${email} / ${DEMO_PASSWORD}`,
    ]),
    ['Sample files', 'dev/samples/'],
    ['Server log', logPath],
  ];
  console.log('\nBarázda is running. Ctrl-C saves the data and stops it.\n');
  for (const [label, value] of rows) console.log(`  ${label.padEnd(14)}${value}`);
  console.log(isLan ? '\nAnyone on this network can read and change the emulators’ data.\n' : '');
}

async function startDevStack() {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
  const host = isLan ? findLanAddress() : 'localhost';
  const appPort = getPorts().app;
  const hasData = existsSync(SEED_MARKER_PATH) && existsSync(EXPORT_DIRECTORY);

  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const emulators = startEmulators({
    host: isLan ? '0.0.0.0' : LOOPBACK_HOST,
    extraArguments: [
      `--export-on-exit=${EXPORT_DIRECTORY}`,
      ...(hasData ? [`--import=${EXPORT_DIRECTORY}`] : []),
    ],
  });
  // The first bundle takes longest, so it does not wait for the emulators.
  const expo = startExpo(['start', isLan ? '--lan' : '--localhost', `--port=${appPort}`]);
  const bundling = buildWebBundle(`http://${LOOPBACK_HOST}:${appPort}`);
  // A failure is reported below, after the emulators' own.
  bundling.catch(() => {});
  const { exited, logPath } = await emulators;
  const failure = Promise.race([
    exited.then(() => `The emulators stopped; see ${logPath}.`),
    expo.exited.then((exitCode) => `Expo stopped with code ${exitCode}.`),
  ]).then((message) => Promise.reject(new CommandError(message)));

  const preparation = Promise.all([bundling, hasData || seedEmulators()]);
  await Promise.race([preparation, failure]);
  printSummary({ host, isLan, logPath });
  addCleanupTask(() => console.log('\nSaving the data to dev/.data/ and stopping…'));
  await failure;
}

runCommand(startDevStack, { interruptExitCode: 0 });
