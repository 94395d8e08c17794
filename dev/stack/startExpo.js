import path from 'node:path';
import { createTemporaryDirectory, getPortOffset, ROOT_DIRECTORY } from './config.js';
import { startProcess } from './processes.js';

/** Runs an Expo CLI command on the dev app and returns `{ exited }`. */
export function startExpo(args) {
  return startProcess(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_PORT_OFFSET: getPortOffset(),
      EXPO_UNSTABLE_HEADLESS: '1',
      TMPDIR: createTemporaryDirectory(),
    },
  });
}
