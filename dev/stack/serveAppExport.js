import path from 'node:path';
import { context as createEsbuildContext } from 'esbuild';
import { getPorts, LOOPBACK_HOST, ROOT_DIRECTORY } from './config.js';
import { addCleanupTask, CommandError } from './processes.js';
import { startExpo } from './startExpo.js';

/** Exports the dev app as a minified static site and serves it until the command ends. */
export async function serveAppExport() {
  const exitCode = await startExpo(['export', '--platform=web']).exited;
  if (exitCode !== 0) throw new CommandError(`expo export exited with code ${exitCode}.`);
  const server = await createEsbuildContext({});
  addCleanupTask(() => server.dispose());
  await server.serve({
    servedir: path.join(ROOT_DIRECTORY, 'dev/dist'),
    host: LOOPBACK_HOST,
    port: getPorts().app,
  });
}
