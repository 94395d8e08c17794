import { existsSync } from 'node:fs';
import { findExecutable } from './stack/prerequisites.js';

/** The headless shell comes first: the full browser takes two seconds of CPU time per window. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const APPLICATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    findExecutable(...EXECUTABLE_NAMES) ??
    APPLICATION_PATHS.find(existsSync)
  );
}

/** Playwright launch options for the installed Chromium, restricted to loopback addresses. */
export function getChromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
