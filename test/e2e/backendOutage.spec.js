import { getPorts } from '../../dev/stack/config.js';
import { createTestField, createTestUser, getAdminDatabase } from '../support/index.js';
import {
  expect,
  getButton,
  openField,
  pickFile,
  pressButton,
  signIn,
  test,
} from './support/index.js';
import { addObservation } from './support/log.js';

const CSV = 'timestamp,metric,value,unit\n2026-05-01T10:00:00Z,moisture,31,%';

test('the backend stops in mid-action and returns, and nothing is lost or doubled', async ({
  page,
}) => {
  const owner = await createTestUser();
  const { fieldId, name } = await createTestField(owner);
  async function readEventSources() {
    const events = getAdminDatabase().collection('events').where('fieldId', '==', fieldId);
    const sources = (await events.get()).docs.map((event) => event.get('source'));
    return sources.filter((source) => source !== 'weather').sort();
  }
  await signIn(page, owner);
  await openField(page, name);

  await test.step('an entry waits, although the device is online', async () => {
    const isBackendUrl = (url) => Number(url.port) !== getPorts().app;
    await page.route(isBackendUrl, (route) => route.abort('connectionrefused'));
    await addObservation(page, 'Slugs');
    await expect(getButton(page, /1 record/)).toBeVisible();
    expect(await readEventSources()).toEqual([]);
    await page.unroute(isBackendUrl);
    await expect(getButton(page, /1 record/)).toBeHidden();
  });

  await test.step('an import whose response is lost is repeated', async () => {
    await pressButton(page, 'Uploads');
    await pickFile(page, 'Choose file', { name: 'probe.csv', content: CSV });
    const dropResponse = (route) => route.fetch().then(() => route.abort('connectionreset'));
    await page.route('**/importCsv', dropResponse, { times: 1 });
    await pressButton(page, 'Import');
    await expect(page.getByRole('alert')).toContainText('The server is not responding');
    await pressButton(page, 'Import');
    await pressButton(page, 'Show on grid');
    await expect(page.getByText('Field mean: 31%')).toBeVisible();
  });
  expect(await readEventSources()).toEqual(['sensor', 'user']);
});
