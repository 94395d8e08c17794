import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

/** Node cannot resolve the app's imports, which have no extensions. Firebase and core stay shared. */
async function importAppServices() {
  const directory = await mkdtemp(path.join(tmpdir(), 'barazda-services-'));
  const outfile = path.join(directory, 'services.mjs');
  const resolveExternal = (args) => ({ path: import.meta.resolve(args.path), external: true });
  try {
    await build({
      stdin: {
        contents: "export * from './createSession'; export * from './exports/runExport';",
        resolveDir: path.join(import.meta.dirname, '../../frontend/src/services'),
      },
      bundle: true,
      format: 'esm',
      outfile,
      plugins: [
        {
          name: 'external',
          setup: ({ onResolve }) =>
            onResolve({ filter: /^(firebase|@barazda)\// }, resolveExternal),
        },
      ],
    });
    return await import(pathToFileURL(outfile));
  } finally {
    await rm(directory, { recursive: true });
  }
}

const { createSession, runExport } = await importAppServices();

/** Runs the app's export as the signed-in `client`, on a device that holds only `queueItems`. */
export function runTestExport(client, outputFile, { queueItems = [], ...request }) {
  const pairs = queueItems.map((item) => [
    `barazda/queue/${client.uid}/${item.id}`,
    JSON.stringify(item),
  ]);
  const services = {
    ...client,
    storage: { getAllKeys: async () => pairs.map(([key]) => key), multiGet: async () => pairs },
    network: { isOnline: () => true },
    files: { createOutputFile: () => ({ share() {}, dispose() {}, ...outputFile }) },
  };
  return runExport(createSession(services, client.auth.currentUser), {
    exportType: 'everything',
    baseName: 'export',
    localization: { translate: (key) => key.split('.').at(-1), unitSystem: 'metric' },
    onProgress() {},
    ...request,
  });
}
