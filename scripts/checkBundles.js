// Checks that the production bundles, built with source maps, contain no development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_PASSWORD } from '../dev/demo/accounts.js';
import { PROJECT_ID } from '../dev/project.js';

const BUNDLE_DIRECTORIES = [
  'backend/dist',
  ...['android', 'ios', 'web'].map((platform) => `frontend/dist/_expo/static/js/${platform}`),
];
const DEVELOPMENT_SOURCE = /^[./]*(dev|test|bench)\/|\.test\.jsx?$/;
const CORE_SOURCE = /^[./]*core\/src\//;

for (const directory of BUNDLE_DIRECTORIES) {
  const files = readdirSync(directory).map((name) => ({
    name,
    text: readFileSync(path.join(directory, name), 'utf8'),
  }));
  const sources = files
    .filter(({ name }) => name.endsWith('.map'))
    .flatMap(({ text }) => JSON.parse(text).sources);

  assert.ok(
    sources.some((source) => CORE_SOURCE.test(source)),
    `${directory} has no source map with paths relative to the repository root.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  for (const { name, text } of files) {
    for (const marker of [PROJECT_ID, DEMO_PASSWORD]) {
      assert.ok(!text.includes(marker), `${directory}/${name} contains "${marker}".`);
    }
  }
  console.log(`${directory}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
