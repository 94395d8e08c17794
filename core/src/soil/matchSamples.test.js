import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchSamples } from './matchSamples.js';

const createField = (id, name, markerNames = []) => ({
  id,
  name,
  markers: markerNames.map((markerName) => ({ name: markerName })),
});

const FIELDS = [
  { ...createField('well', 'Kút-dűlő', ['KUTD-27-01', 'A1']), isPreferred: true },
  createField('meadow', 'Rét', ['RET-27-01', 'A1', '7', 'Twin', 'Twin']),
  createField('third', '3. tábla'),
  createField('hill', 'Hill'),
  createField('otherHill', 'Hill'),
];

/** Each of `rows` is "name;fieldName", and each result "fieldId/markerName". */
function matchRows(rows, choices) {
  const samples = rows.map((row, index) => {
    const [name, fieldName] = row.split(';');
    return { line: index + 1, name: name || null, fieldName: fieldName || null };
  });
  return matchSamples(samples, FIELDS, choices).map(({ field, marker }) =>
    [field?.id, marker?.name].filter(Boolean).join('/'),
  );
}

const CASES = {
  'field names in any spelling': { '1;KUT DULO': 'well', '2;rét ': 'meadow', '3;03': 'third' },
  'a marker of the named field': { 'a-01;Rét': 'meadow/A1', '7;Kút-dűlő': 'well' },
  'ids alone': { 'ret 27 1': 'meadow/RET-27-01', A1: 'well/A1', 'RET-27-02': '', 7: '' },
  'ids that start with the field’s name': { 'Rét/2': 'meadow', 'Kút-dűlő 1': 'well', 3: '' },
  'a plan’s name beside an unknown field': { 'RET-27-01;X7F': 'meadow/RET-27-01', 'A1;X7F': '' },
  'names that two fields or markers share': { '1;Hill': '', 'Twin;Rét': 'meadow' },
  'merged field cells': { 'a;Rét': 'meadow', b: 'meadow', 'c;3': 'third', d: 'third' },
  'one blank field cell': { 'a;Rét': 'meadow', 'b;3': 'third', c: '' },
  'summary rows': { '1;Rét': 'meadow', 'Átlag;Rét': '', 'Szórás;Rét': '' },
  'no known name at all': { S1: 'well', S2: 'well' },
  'only another farm’s field': { 'S1;Szomszéd': '' },
};

for (const [name, expectedByRow] of Object.entries(CASES)) {
  test(`matches a table with ${name}`, () => {
    assert.deepEqual(matchRows(Object.keys(expectedByRow)), Object.values(expectedByRow));
  });
}

test('a choice places or leaves out all unmatched samples of one name', () => {
  const rows = ['A1;Alsó', '2;Felső', '3;alsó'];
  assert.deepEqual(matchRows(rows, [{ line: 1, fieldId: 'meadow' }]), ['meadow/A1', '', 'meadow']);
  assert.deepEqual(matchRows(rows, [{ line: 1, fieldId: 'foreign' }]), ['', '', '']);
  assert.deepEqual(matchRows(['S1', 'S2', 'N1'], [{ line: 1, fieldId: null }]), ['', '', 'well']);
});
