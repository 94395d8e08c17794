import { build } from 'esbuild';

/** Bundles a website entry point into `{ script, stylesheet }`, with `settings` as process.env. */
export async function buildWebsite(entryPoint, settings) {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    outdir: 'website',
    target: ['chrome100', 'safari15'],
    jsx: 'automatic',
    loader: { '.svg': 'dataurl' },
    define: Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [
        `process.env.${name}`,
        JSON.stringify(value),
      ]),
    ),
  });
  const getOutput = (extension) => outputFiles.find(({ path }) => path.endsWith(extension)).text;
  return { script: getOutput('.js'), stylesheet: getOutput('.css') };
}
