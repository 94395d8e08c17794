import { mkdirSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const APP_PORT = 8081;

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';
export const BENCH_PORT_OFFSET = 20_000;

/** Added to every port, so that tests and benchmarks can run beside `npm run dev`. */
export const getPortOffset = () => Number(process.env.BARAZDA_PORT_OFFSET ?? 0);

/** Returns firebase.dev.json with every emulator on `host` and the offset added to its ports. */
export function createEmulatorConfig(host = LOOPBACK_HOST) {
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  for (const emulator of Object.values(config.emulators).filter(({ port }) => port)) {
    emulator.host = host;
    emulator.port += getPortOffset();
    if (emulator.websocketPort) emulator.websocketPort += getPortOffset();
  }
  return config;
}

/** Returns the port of each emulator by name, and the app's as `app`. */
export function getPorts() {
  const emulatorPorts = Object.entries(createEmulatorConfig().emulators)
    .filter(([, { port }]) => port)
    .map(([name, { port }]) => [name, port]);
  return { ...Object.fromEntries(emulatorPorts), app: APP_PORT + getPortOffset() };
}

/**
 * One per port offset: the Firebase CLI finds its hub through a file there, and Metro's cache
 * holds modules with the offset inlined.
 */
export function createTemporaryDirectory() {
  const directory = path.join(os.tmpdir(), `barazda-${process.getuid()}-${getPortOffset()}`);
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  return directory;
}
