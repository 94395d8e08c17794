import { HOUR_MS, addDaysToKey, computeCentroid, getDayKey, getDayRange } from '@barazda/core';
import { writeWeather } from '../../backend/models/weatherDocuments.js';
import { fetchAreaWeather } from '../../backend/services/weather/fetchAreaWeather.js';
import { mergeFieldWeather } from '../../backend/services/weather/mergeWeather.js';
import { createFakeWeatherProvider } from '../fakes/createFakeWeatherProvider.js';
import { createTestUser } from '../support/index.js';
import { createWeatherTestField } from '../support/weather.js';
import {
  expect,
  expectAccessible,
  getButton,
  goBack,
  openField,
  signIn,
  test,
} from './support/index.js';

const TIME_ZONE = 'Europe/Budapest';
const weatherProvider = createFakeWeatherProvider();

const formatNumber = (value, maximumFractionDigits) =>
  value.toLocaleString('en', { maximumFractionDigits, signDisplay: 'negative' });

function getDayRadio(page, dayKey, suffix = '') {
  const label = new Date(dayKey).toLocaleDateString('en-GB', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  return page.getByRole('radio', { name: new RegExp(`^${label}${suffix}`) });
}

async function stepToMonth(page, fromDayKey, toDayKey) {
  const getMonthIndex = (dayKey) => 12 * Number(dayKey.slice(0, 4)) + Number(dayKey.slice(5, 7));
  for (let index = getMonthIndex(fromDayKey); index > getMonthIndex(toDayKey); index -= 1) {
    await getButton(page, 'Previous month').click();
  }
}

test.use({ viewport: { width: 360, height: 640 } });

let owner;
let field;
test.beforeEach(async () => {
  owner = await createTestUser();
  field = await createWeatherTestField(owner);
});
test.afterEach(() => field.providerControl.dispose());

test('after weeks, an expired forecast is labelled and the calendar completes its days', async ({
  page,
}) => {
  const todayKey = getDayKey(Date.now(), TIME_ZONE);
  const fetchDayKey = addDaysToKey(todayKey, -25);
  const { startMs, endMs } = getDayRange(fetchDayKey, TIME_ZONE);
  const position = computeCentroid(field.boundary);
  const storedField = { id: field.fieldId, timeZone: TIME_ZONE };
  const weather = await fetchAreaWeather({
    timeZone: TIME_ZONE,
    position,
    weatherProvider: { ...weatherProvider, maxPastDayCount: 7 },
    nowMs: startMs + HOUR_MS / 2,
  });
  await writeWeather({ field: storedField, ...mergeFieldWeather(null, weather) });

  const hours = await weatherProvider.fetchHourlyWeather({
    longitude: position[0],
    latitude: position[1],
    startTime: startMs,
    endTime: endMs,
  });
  const temperatures = hours.slice(0, -1).map((hour) => hour.tempC);
  const precipMm = hours.slice(1).reduce((total, hour) => total + hour.precipMm, 0);
  const formatRange = (digitCount) =>
    `${formatNumber(Math.min(...temperatures), digitCount)} °C to ${formatNumber(Math.max(...temperatures), digitCount)} °C`;
  const expectedSummary = `${formatRange(0)} · ${formatNumber(precipMm, 2)} mm`;
  const weatherRow = getButton(page, /°C to/);

  field.providerControl.setFailing(true);
  await signIn(page, owner);
  await openField(page, field.name);

  await test.step('no card draws a conclusion from the expired forecast', async () => {
    await getButton(page, 'Field menu').click();
    await getButton(page, /^Weather and spray windows/).click();
    await expect(page.getByText('so it cannot warn of frost')).toBeVisible();
    await expect(page.getByText('The saved forecast has run out.')).toHaveCount(3);
    await expect(page.getByText('No hour in the next 48')).toBeHidden();
    await goBack(page);
  });

  await test.step('without the provider, the day is whole and marked as forecast', async () => {
    await getButton(page, 'Calendar').click();
    await expect(page.getByText('The weather could not be updated')).toBeVisible();
    await stepToMonth(page, todayKey, fetchDayKey);
    await getDayRadio(page, fetchDayKey, ', Weather').click();
    await expect(weatherRow).toContainText(expectedSummary);
    await expect(weatherRow).toContainText('Includes forecast');
    await expectAccessible(page);
    await weatherRow.click();
    await expect(page.getByText(formatRange(1), { exact: true })).toBeVisible();
    await goBack(page);
  });

  await test.step('with the provider, the calendar alone renews every day', async () => {
    await expect(weatherRow).toBeVisible();
    field.providerControl.setFailing(false);
    await page.goto(`/?screen=Calendar&fieldId=${field.fieldId}`);
    await expect(getDayRadio(page, todayKey, ', Weather')).toBeVisible();
    await stepToMonth(page, todayKey, fetchDayKey);
    await getDayRadio(page, fetchDayKey).click();
    await expect(weatherRow).toContainText(expectedSummary);
    await expect(weatherRow).not.toContainText('forecast');

    const firstDayKey = addDaysToKey(todayKey, -91);
    await stepToMonth(page, fetchDayKey, firstDayKey);
    await expect(getDayRadio(page, firstDayKey, ', Weather')).toBeVisible();
  });
});

test('the add button covers no day of a six-week month', async ({ page }) => {
  field.providerControl.setFailing(true);
  await page.clock.setSystemTime('2026-08-15T10:00:00Z');
  await signIn(page, owner);
  await openField(page, field.name);
  await getButton(page, 'Calendar').click();

  const daysBox = await page.getByRole('radiogroup', { name: 'Date' }).boundingBox();
  const buttonBox = await getButton(page, 'Add entry').boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThan(daysBox.y);
  await getDayRadio(page, '2026-08-30').click();
  await getButton(page, 'Add entry').click();
  await expect(page.locator('input[value^="2026-08-30"]')).toBeVisible();
});
