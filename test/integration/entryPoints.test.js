import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as developmentFunctions from '../../dev/functions/index.js';
import { createFunctions } from '../../backend/createFunctions.js';
import * as productionFunctions from '../../backend/index.js';

// An ES module must name each export, and Firebase deploys only the named ones.
test('both entry points export every function', () => {
  const expected = Object.keys(createFunctions({})).sort();
  assert.deepEqual(Object.keys(productionFunctions), expected);
  assert.deepEqual(Object.keys(developmentFunctions), expected);
});
