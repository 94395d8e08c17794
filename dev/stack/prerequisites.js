import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { CommandError } from './processes.js';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

export function checkEmulatorTools() {
  if (!findExecutable('firebase')) {
    throw new CommandError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools');
  }
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('Java is not on PATH. Install a Java 21 runtime for the emulators.');
  }
}

export async function checkPortIsFree(host, port, name) {
  const server = net.createServer();
  await new Promise((resolve, reject) => {
    server.on('error', ({ code }) => {
      reject(
        new CommandError(
          `Port ${port} (${name}) is in use (${code}). Free it, or set BARAZDA_PORT_OFFSET=1000.`,
        ),
      );
    });
    server.listen(port, host, () => server.close(resolve));
  });
}
