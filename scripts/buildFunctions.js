// Builds backend/dist, the deployable functions package. Deployment cannot install a workspace
// package, so core is bundled in; the backend's own dependencies are pinned and left external.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { buildWebsite } from './buildWebsite.js';

const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '../backend');
const OUTPUT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'dist');
const RUNTIME_SETTINGS = ['WEATHER_API_URL', 'WEATHER_API_KEY'];
const AUTH_ORIGINS = [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
];

const readJson = (file) => JSON.parse(readFileSync(path.join(BACKEND_DIRECTORY, file), 'utf8'));
const writeOutput = (file, text) => writeFileSync(path.join(OUTPUT_DIRECTORY, file), text);

function getLockedDependencies() {
  const { packages } = readJson('../package-lock.json');
  return Object.fromEntries(
    Object.keys(readJson('package.json').dependencies)
      .filter((name) => !name.startsWith('@barazda/'))
      .map((name) => {
        const { version } =
          packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`];
        return [name, version];
      }),
  );
}

const settingsPath = path.join(BACKEND_DIRECTORY, '.env');
if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
if (!process.env.WEBSITE_API_KEY) {
  console.error('Missing settings: WEBSITE_API_KEY. See backend/.env.example.');
  process.exit(1);
}
if (!process.env.WEATHER_API_URL) console.warn('WEATHER_API_URL is not set: weather will be off.');

const dependencies = getLockedDependencies();
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [path.join(BACKEND_DIRECTORY, 'index.js')],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // Keeps `await import()` lazy, so that a function loads only the parsers it uses.
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  // Bundled CommonJS dependencies call require() for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
});

const website = await buildWebsite(path.join(BACKEND_DIRECTORY, 'website/index.js'), {
  WEBSITE_API_KEY: process.env.WEBSITE_API_KEY,
});
writeOutput('website.json', JSON.stringify({ ...website, authOrigins: AUTH_ORIGINS }));

const manifest = { name: 'barazda-functions', private: true, type: 'module', main: 'index.js' };
writeOutput('package.json', JSON.stringify({ ...manifest, dependencies }, null, 2));

const settingLines = Object.entries(process.env)
  .filter(([name, value]) => RUNTIME_SETTINGS.includes(name) && value)
  .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
writeOutput('.env', settingLines.join(''));

console.log(`Built ${OUTPUT_DIRECTORY}`);
