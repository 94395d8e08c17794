// The emulator enforces no composite index, but reports those that its queries would have needed.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PROJECT_ID } from '../../dev/project.js';
import { getPorts, LOOPBACK_HOST } from '../../dev/stack/config.js';

/** Sorts the fields, because the emulator lists equality fields alphabetically. */
function describeIndex(collectionName, indexFields) {
  const fields = indexFields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionName}: ${fields.sort().join(', ')}`;
}

test('the declared indexes are exactly those that the tested queries need', async () => {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getPorts().firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  const { reports } = await response.json();
  const used = reports.map(({ index }) => describeIndex(index.name.split('/')[5], index.fields));

  const { indexes } = JSON.parse(
    await readFile(new URL('../../firestore.indexes.json', import.meta.url)),
  );
  const declared = indexes.map((index) => describeIndex(index.collectionGroup, index.fields));
  assert.deepEqual([...new Set(used)].sort(), declared.sort());
});
