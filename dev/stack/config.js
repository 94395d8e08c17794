import { readFileSync } from 'node:fs';
import path from 'node:path';

const APP_PORT = 8081;

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

/** Added to every port, so that a second stack can run beside `npm run dev`. */
const portOffset = Number(process.env.BARAZDA_PORT_OFFSET ?? 0);

/** Returns firebase.dev.json with every emulator on `host` and `offset` added to its ports. */
export function createEmulatorConfig({ host = LOOPBACK_HOST, offset = portOffset } = {}) {
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  for (const emulator of Object.values(config.emulators).filter(({ port }) => port)) {
    emulator.host = host;
    emulator.port += offset;
    if (emulator.websocketPort) emulator.websocketPort += offset;
  }
  return config;
}

/** Returns the port of each emulator by name, and the app's as `app`. */
export function getPorts(offset = portOffset) {
  const { emulators } = createEmulatorConfig({ offset });
  const emulatorPorts = Object.entries(emulators)
    .filter(([, { port }]) => port)
    .map(([name, { port }]) => [name, port]);
  return {
    ...Object.fromEntries(emulatorPorts),
    firestoreWebsocket: emulators.firestore.websocketPort,
    app: APP_PORT + offset,
  };
}
