import { HOUR_MS, getDayKey, getDayRange } from '@barazda/core';
import { createTestUser } from '../support/index.js';
import { createWeatherTestField } from '../support/weather.js';
import { expect, expectAccessible, openField, signIn, test } from './support/index.js';

const TIME_ZONE = 'Europe/Budapest';

function formatNumber(value, maximumFractionDigits) {
  return value.toLocaleString('en', { maximumFractionDigits, signDisplay: 'negative' });
}

/** Checks the summary against values computed here from the provider's hours. */
async function expectTodaySummary(page, hours) {
  const { startMs, endMs } = getDayRange(getDayKey(Date.now(), TIME_ZONE), TIME_ZONE);
  const selectHours = (offsetMs) =>
    hours.filter(
      ({ time }) => Date.parse(time) >= startMs + offsetMs && Date.parse(time) < endMs + offsetMs,
    );
  const temperatures = selectHours(0).map((hour) => hour.tempC);
  const precipMm = selectHours(HOUR_MS).reduce((total, hour) => total + hour.precipMm, 0);
  const [minText, maxText] = [Math.min(...temperatures), Math.max(...temperatures)].map((tempC) =>
    formatNumber(tempC, 0),
  );

  const summary = page.getByRole('button', { name: /^Today/ });
  await expect(summary).toContainText(`${minText} °C to ${maxText} °C`);
  await expect(summary).toContainText(`${formatNumber(precipMm, 1)} mm`);
  await expect(summary).toContainText('Simulated weather');
}

async function openWeatherLayer(page, owner, field) {
  await signIn(page, owner);
  await openField(page, field.name);
  await page.getByRole('tab', { name: 'Weather' }).click();
}

test.describe('Acceptance check 10: weather layer', () => {
  let owner;
  let field;
  test.beforeEach(async () => {
    owner = await createTestUser();
    field = await createWeatherTestField(owner);
  });
  test.afterEach(() => field.providerControl.dispose());

  test('shows temperature and precipitation for today', async ({ page }) => {
    await openWeatherLayer(page, owner, field);
    await expect(page.getByTestId('legend')).toContainText('Temperature');
    await expectTodaySummary(page, (await field.cacheReference.get()).get('hours'));

    await page.getByRole('button', { name: 'Next day' }).click();
    await page.getByRole('button', { name: /^Tomorrow.*Forecast/ }).click();
    await expect(page.getByRole('heading', { name: '7-day outlook' })).toBeVisible();
    await expect(page.getByRole('listitem', { name: /°C to .* mm$/ })).toHaveCount(7);
    await expect(page.getByRole('img', { name: /^Temperature and precipitation/ })).toBeVisible();
    await expect(page.getByText('wind up to 4 m/s, gusts up to 7 m/s')).toBeVisible();

    await expect(page.getByText('days are missing')).toBeHidden();
    await page.getByLabel('Since').fill('2020-01-01');
    await expect(page.getByText(/days are missing.*1 Jan 2020/)).toBeVisible();
    await expectAccessible(page);
    expect(field.providerControl.getRequestCount()).toBe(1);
  });

  test('shows the cached values with their time when the service fails', async ({
    page,
    context,
  }) => {
    const { hours } = await owner.call('refreshWeather', { fieldId: field.fieldId });
    const fetchedAt = new Date(Date.now() - 3 * HOUR_MS);
    await field.cacheReference.update({ fetchedAt });
    field.providerControl.setFailing(true);

    await openWeatherLayer(page, owner, field);
    await expect.poll(field.providerControl.getRequestCount).toBe(2);
    const time = fetchedAt.toLocaleTimeString('en-GB', { timeZone: TIME_ZONE, timeStyle: 'short' });
    await expect(page.getByText(new RegExp(`^Last updated .*${time}$`))).toBeVisible();
    await expectTodaySummary(page, hours);

    await context.setOffline(true);
    await expect(page.getByText('Offline — try again later · Last updated')).toBeVisible();
    await expectTodaySummary(page, hours);
    await context.setOffline(false);

    await page.getByRole('button', { name: /^Today/ }).click();
    const retryButton = page.getByRole('button', { name: 'Try again' });
    await expect(page.getByText('The weather service is not responding')).toBeVisible();
    await expect(retryButton).toBeVisible();
    field.providerControl.setFailing(false);
    await retryButton.click();
    await expect(page.getByText('The weather service is not responding')).toBeHidden();
  });
});
