import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDataFile } from '../parsing/parseDataFile.js';

const FIELDS = ['Kút-dűlő', '12'].map((name) => ({ id: name, name }));

const parseTable = (text, options) =>
  parseDataFile({
    bytes: Buffer.from(text),
    fileName: 'lab.csv',
    timeZone: 'Europe/Budapest',
    sampleTargets: { loadFields: () => FIELDS },
    ...options,
  });

/** The first column's values by the name of their field. */
const listValuesByField = ({ datasets }) =>
  Object.fromEntries(
    datasets.map(({ fieldReference, columns }) => [
      fieldReference?.name ?? 'unmatched',
      [...columns[0].values],
    ]),
  );

const EXPECTED_VALUES = { 'Kút-dűlő': [6.2, 6.4], 12: [5.1, 5.3], unmatched: [5.75] };
const ENGLISH_TABLE = `Sample ID,Field,Date sampled,pH,P (mg/kg)
1,Kut dulo,2026-09-22,6.2,<2.5
2,Kut dulo,2026-09-22,6.4,21
3,Field 12,2026-09-23,5.1,9
4,Field 12,2026-09-23,5.3,> 200
5,Garden,2026-09-23,5.75,14`;

const TABLES = {
  'English headers and dates': ENGLISH_TABLE,
  'times of day': ENGLISH_TABLE.replaceAll('-22,', '-22 09:15,').replaceAll('-23,', '-23 14:40,'),
  'a field column under an unknown header': ENGLISH_TABLE.replace('Sample ID,Field', 'No,Block'),
  'title rows, a unit row, merged cells and a summary': `VIZSGÁLATI JEGYZŐKÖNYV;;;;
Beérkezés:;2026.09.15.;;;
;;;;
Táblaszám;Minta jele;pH (KCl);Szénsavas mész;AL-K2O
;;;m/m%;mg/kg
Kút-dűlő;1;6,2;<0,1;250
;2;6,4;<0,1;270
12;1;5,1;<0,1;150
;2;5,3;<0,1;160
;Átlag;5,75;;207`,
};

for (const [name, text] of Object.entries(TABLES)) {
  test(`joins a lab table with ${name}`, async () => {
    const result = await parseTable(text);
    assert.deepEqual(listValuesByField(result), EXPECTED_VALUES);
    assert.ok(result.datasets.every(({ isStationary }) => !isStationary));
  });
}

test('a result beyond a limit counts as half the lower limit, or as the upper one', async () => {
  const { datasets, censoredValueCount, invalidValueCount } = await parseTable(ENGLISH_TABLE);
  assert.deepEqual(
    datasets.flatMap(({ columns }) => [...columns[1].values]),
    [1.25, 21, 9, 200, 14],
  );
  assert.deepEqual([censoredValueCount, invalidValueCount], [2, 0]);
});

test('a saved mapping that ignored the field column pools no fields', async () => {
  const { mapping } = await parseTable(ENGLISH_TABLE);
  const columns = mapping.columns.with(1, { role: 'ignore', name: 'Field', unit: '' });
  const result = await parseTable(ENGLISH_TABLE, {
    findSavedMapping: () => ({ ...mapping, columns }),
  });
  assert.deepEqual(result.mapping, mapping);
});

test('a pH logger with a field column stays one sensor device', async () => {
  const { datasets } = await parseTable(
    'Time,ID,Field,pH\n2026-09-22 06:00,1,12,6.2\n2026-09-22 07:00,2,12,6.3\n2026-09-22 08:00,3,12,6.1',
  );
  assert.deepEqual(
    datasets.map(({ operationType, isStationary }) => [operationType, isStationary]),
    [['logger', true]],
  );
});
