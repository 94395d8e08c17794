import { buildGrid, getCell, getGridPosition } from '@barazda/core';
import { range } from 'd3-array';
import { listDocuments } from '../support/imports.js';
import { addTestMember, createTestField, createTestUser, importTestCsv } from '../support/index.js';
import {
  expect,
  expectAccessible,
  getButton,
  getInput,
  openField,
  pickFile,
  signIn,
  test,
} from './support/index.js';
import { createPortraitPhoto, restartOffline } from './support/log.js';
import { setSensors } from './support/sensors.js';

/** Patches of 3 × 3 cells in walking order from the west. Their shares of the mean add up to 4. */
const PATCHES = [
  { row: 2, column: 2, share: 0.8 },
  { row: 9, column: 5, share: 0.9 },
  { row: 9, column: 13, share: 0.9 },
  { row: 2, column: 13, share: 1.4 },
];

function formatHarvestCsv(grid, year, meanYield) {
  const rows = range(grid.cellCount).map((cellIndex) => {
    const { row, column, centroid } = getCell(grid, cellIndex);
    const { share = 1 } =
      PATCHES.find((patch) => Math.hypot(patch.row - row, patch.column - column) < 2) ?? {};
    return `${year}-07-01T10:00:00Z,Yield,${meanYield * share},t/ha,${centroid}`;
  });
  return ['timestamp,metric,value,unit,lon,lat', ...rows].join('\n');
}

test(
  'a round is walked offline across a restart, and a colleague reads its summary',
  { tag: '@scouting-flow' },
  async ({ page, context, secondPage }) => {
    const owner = await createTestUser();
    const { fieldId, name, boundary, cellSizeM } = await createTestField(owner);
    const grid = buildGrid(boundary, cellSizeM);
    await importTestCsv(owner, fieldId, formatHarvestCsv(grid, 2025, 5), 'machine');
    await importTestCsv(owner, fieldId, formatHarvestCsv(grid, 2026, 10), 'machine');
    const member = await addTestMember(owner, fieldId);
    const getPosition = ({ row, column }) => getGridPosition(grid, row + 0.5, column + 0.5);
    const walkTo = (cell) => setSensors(page, { position: getPosition(cell), headingDegrees: 150 });
    const selectMode = (mode) => page.getByRole('tab', { name: mode, exact: true }).click();
    const getStop = (anyPage, title) => anyPage.getByRole('group', { name: title });
    const guidance = page.getByTestId('walk-guidance');
    const sentence = '20% below the field in 2 of 2 harvests.';
    const wayCell = { row: 5, column: 3 };

    await walkTo({ row: 2, column: -1 });
    await signIn(page, member);
    await openField(page, name);
    await getButton(page, 'Scout').click();
    await expect(getStop(page, '1. Weak spot')).toContainText(sentence);
    await expect(getStop(page, '4. Good reference')).toContainText(/14\st\/ha/);
    await expectAccessible(page);

    await context.setOffline(true);
    await getButton(page, 'Start the round').click();
    await expect(guidance).toContainText(/75\sm east1\/4 Weak spot/);
    await expect(page.getByTestId('route-stop')).toHaveCount(4);
    await walkTo(PATCHES[0]);
    await expect(guidance).toContainText('You have arrived');
    await getButton(page, 'Note').click();
    await getInput(page, 'Notes').fill('Slug damage');
    await pickFile(page, 'Choose photo', await createPortraitPhoto(page));
    await expect(page.getByRole('img', { name: 'Photo of the entry' })).toBeVisible();
    await getButton(page, 'Save').click();
    await getButton(page, 'Next stop').click();
    await expect(guidance).toContainText('2/4');

    await restartOffline(page);
    await openField(page, name);
    await selectMode('AR');
    await expect(getButton(page, /^Where you stand/)).toContainText(sentence);
    await expect(page.getByTestId('ar-route')).toBeAttached();
    await walkTo(wayCell);
    await expect(guidance).toContainText(/112\sm south-east2\/4/);
    await getButton(page, 'Note').click();
    await expect(page.getByText(/Cell 5_3/)).toBeAttached();
    await getInput(page, 'Notes').fill('Deep ruts');
    await getButton(page, 'Save').click();
    await getButton(page, 'Next stop').click();
    await selectMode('3D');
    await expect(page.getByTestId('route-stop')).toHaveCount(2);
    await getButton(page, 'Skip').click();
    await getButton(page, 'Finish').click();
    await expect(getStop(page, '1. Weak spot')).toContainText(/Slug damage.*Pending/);
    expect(await listDocuments('scoutingRounds', fieldId)).toEqual([]);

    await context.setOffline(false);
    await signIn(secondPage, owner);
    await secondPage.getByRole('tab', { name: 'Today' }).click();
    const summaryRow = getButton(secondPage, /Scouting round: 3 of 4 stops visited/);
    await summaryRow.click();
    await expect(getStop(secondPage, '1. Weak spot')).toContainText(/Visited.*Slug damage/);
    await expect(
      getStop(secondPage, '1. Weak spot').getByRole('img', { name: 'Photo of the entry' }),
    ).toBeVisible();
    await expect(getStop(secondPage, '2. Weak spot')).toContainText(/Visited.*Deep ruts/);
    await expect(getStop(secondPage, '3. Weak spot')).toContainText('Skipped');
    await expectAccessible(secondPage);
    const events = await listDocuments('events', fieldId);
    expect(events.find(({ text }) => text === 'Deep ruts').position).toEqual(getPosition(wayCell));

    await secondPage.goto(`/?screen=Calendar&fieldId=${fieldId}`);
    await summaryRow.click();
    await expect(secondPage.getByTestId('round-overview')).toContainText('3/4Stops visited2Notes');
  },
);
