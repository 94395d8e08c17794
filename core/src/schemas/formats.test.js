import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineFormat } from './formats.js';

const format = defineFormat('example', [
  ({ name }) => ({ names: [name] }),
  (value) => ({ ...value, nameCount: value.names.length }),
]);

test('migrateValue runs only the migrations after the stored version', () => {
  const expected = { names: ['a'], nameCount: 1, schemaVersion: 3 };
  assert.deepEqual(format.migrateValue({ name: 'a', schemaVersion: 1 }), expected);
  assert.deepEqual(format.migrateValue({ names: ['a'], schemaVersion: 2 }), expected);
  assert.deepEqual(
    format.migrateValue(format.addVersion({ names: ['a'], nameCount: 1 })),
    expected,
  );
});

test('migrateValue refuses a missing or later version', () => {
  for (const stored of [null, {}, { schemaVersion: 0 }, { schemaVersion: 4 }]) {
    assert.throws(() => format.migrateValue(stored), /reads schemaVersion 1 to 3/);
  }
});
