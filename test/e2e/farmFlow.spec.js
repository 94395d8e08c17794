import { DAY_MS, getDayKey } from '@barazda/core';
import {
  createRectangle,
  createTestField,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import { readSheetRecords } from '../support/readSheetRecords.js';
import { buildEntry, writeTestRecord } from '../support/records.js';
import {
  downloadFile,
  expect,
  getButton,
  getInput,
  goBack,
  pressButton,
  signIn,
  test,
} from './support/index.js';

const PRODUCTS = [
  { name: 'Fungicide', authorisationNumber: '04.2/1', dose: '1.5' },
  { name: 'Insecticide', authorisationNumber: '04.2/2', dose: '0.2' },
  { name: 'Adjuvant', authorisationNumber: '', dose: '0.1' },
];

const getProductGroup = (page, number) => page.getByRole('group', { name: `Product ${number}` });
const openToday = (page) => page.getByRole('tab', { name: 'Today' }).click();
const getFieldDayKey = (timeMs) => getDayKey(timeMs, 'Europe/Budapest');

async function markFieldDone(page) {
  await pressButton(page, 'Mark 1 field done');
  await pressButton(page, 'Yes, it is done');
}

/** Two wheat fields of 12 and 6 ha, and 3 ha of maize. */
function createFarm(owner) {
  const fields = [
    { name: 'North', crop: 'Winter wheat', widthM: 400, blockId: 'KX7N2-A-18', parcelId: '1' },
    { name: 'South', crop: 'Winter wheat', widthM: 200 },
    { name: 'Meadow', crop: 'Maize', widthM: 100 },
  ];
  return Promise.all(
    fields.map(({ widthM, ...details }, index) => {
      const center = [20.2, 47.1 + index / 200];
      return createTestField(owner, {
        ...details,
        boundary: createRectangle({ center, widthM, heightM: 300 }),
      });
    }),
  );
}

test(
  'from the team and a planned tank mix to the spray diary and the results',
  { tag: '@farm-flow' },
  async ({ page, secondPage: memberPage }) => {
    const owner = await createTestUser();
    const member = await createTestUser({ displayName: 'Test member' });
    const [north, south] = await createFarm(owner);
    await Promise.all([signIn(page, owner), signIn(memberPage, member)]);
    const countDocuments = async (collectionName) => {
      const query = getAdminDatabase()
        .collection(collectionName)
        .where('fieldId', 'in', [north.fieldId, south.fieldId]);
      return (await query.get()).size;
    };

    await test.step('the owner shares the whole farm', async () => {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton(page, /^Team/);
      await getInput(page, 'E-mail addresses').fill(member.email);
      await pressButton(page, 'Invite');
      await pressButton(page, 'Close');
      await expect(getButton(page, /^Test member/)).toContainText('All fields, future ones too');
      await goBack(page);
    });

    await test.step('the owner plans it for a member', async () => {
      await openToday(page);
      await pressButton(page, 'New job');
      await page.getByRole('checkbox', { name: 'Winter wheat (2)' }).click();
      await page.getByLabel('Date', { exact: true }).fill(getFieldDayKey(Date.now() + 2 * DAY_MS));
      await page.getByRole('radio', { name: 'Test member' }).click();
      for (const [index, { name, authorisationNumber, dose }] of PRODUCTS.entries()) {
        await (index > 0 ? getButton(page, 'Add product') : getInput(page, 'Product')).click();
        await expect(getInput(getProductGroup(page, index + 1), /^Product/)).toBeFocused();
        await page.keyboard.type([name, authorisationNumber, dose].join('\n'));
      }
      await getInput(page, 'Pre-harvest interval (days)').fill('35');
      await getInput(page, 'BBCH stage').fill('32');
      await pressButton(page, 'Save plan');
      await expect(page.getByText('Plan saved')).toBeVisible();
      await expect(page.getByText('27 l', { exact: true })).toBeVisible();
      expect(
        (await getAdminDatabase().doc(`fields/${north.fieldId}`).get()).get('lastEventAt'),
      ).toBeNull();
    });

    await test.step('the member marks it done, one field of it offline', async () => {
      await openToday(memberPage);
      await pressButton(memberPage, /Fungicide \+ Insecticide/);
      await memberPage.getByRole('checkbox', { name: /^South/ }).click();
      await markFieldDone(memberPage);
      await expect(getButton(page, /^North.*Test member/)).toBeVisible();
      await memberPage.context().setOffline(true);
      await memberPage.getByRole('checkbox', { name: /^South/ }).click();
      await markFieldDone(memberPage);
      await expect(getButton(memberPage, /^South.*Pending/)).toBeVisible();
      await memberPage.context().setOffline(false);
      await expect(getButton(page, /^South.*Test member/)).toBeVisible();
      await expect.poll(() => countDocuments('weatherHours')).toBe(2);
    });

    await test.step('the owner completes the diary and exports it', async () => {
      await page.goto('/?screen=Export');
      await expect(page.getByText('Incomplete rows: 4 of 6')).toBeVisible();
      await pressButton(page, /Missing: authorisation number/);
      await getInput(getProductGroup(page, 3), 'Authorisation number').fill('04.2/3');
      await pressButton(page, 'Save');
      await pressButton(page, /^South.*Missing: MePAR block, parcel id/);
      await getInput(page, 'MePAR block').fill('KX7N3-B-18');
      await getInput(page, 'Parcel id').fill('2');
      await pressButton(page, 'Done');
      await pressButton(page, 'Save');
      await expect(page.getByText('All 6 rows are complete.')).toBeVisible();

      const rows = await readSheetRecords(await downloadFile(page, 'Export'));
      expect(
        rows.map((row) => [row['Parcel id'], row['Authorisation number'], row['Total amount']]),
      ).toEqual([
        ['1', '04.2/1', 18],
        ['1', '04.2/2', 2.4],
        ['1', '04.2/3', 1.2],
        ['2', '04.2/1', 9],
        ['2', '04.2/2', 1.2],
        ['2', '04.2/3', 0.6],
      ]);
      expect(rows[5]).toMatchObject({
        'MePAR block': 'KX7N3-B-18',
        'EPPO code': 'TRZAW',
        Operator: 'Test member',
        'Wind (m/s)': expect.any(Number),
      });
      expect(rows[5]['Date and time'].slice(0, 10) <= getFieldDayKey(Date.now())).toBe(true);
    });

    await test.step('the member sees the results without money, until removed', async () => {
      const weighing = { category: 'harvest', harvest: { massTonnes: 84 } };
      await writeTestRecord(member, 'events', buildEntry(member, north.fieldId, weighing));
      await memberPage.goto(`/?screen=FieldEditor&fieldId=${north.fieldId}`);
      await expect(memberPage.getByText('Only the field’s owner can edit it')).toBeVisible();
      await memberPage.goto('/?screen=Results');
      const rows = memberPage.getByTestId('field-result');
      await expect(rows.filter({ hasText: '84 t' })).toContainText('7 t/ha');
      await expect(getButton(memberPage, 'Prices')).toHaveCount(0);

      await page.goto('/?screen=Team');
      await pressButton(page, /^Test member/);
      await pressButton(page, 'Remove from all fields');
      await pressButton(page, 'Remove');
      await expect(rows).toHaveCount(0);
    });
  },
);
