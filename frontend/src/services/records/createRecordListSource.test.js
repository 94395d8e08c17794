import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createFakeServer } from '../../../../test/jest/fakeFirestore';
import { FIELD, startFakeApp } from '../../../../test/jest/startFakeApp';
import { createRecordListSource } from './createRecordListSource';

jest.mock('firebase/firestore', () => require('../../../../test/jest/fakeFirestore'));
jest.useFakeTimers();

test('a list changes with its own records, and not with those of another list', async () => {
  const app = startFakeApp(createFakeDevice(), createFakeServer());
  async function saveEntry(category) {
    await app.saveEntry({ category, occurredAt: 1000, text: category });
    await app.finishSync();
  }
  const source = createRecordListSource(app.session, {
    collectionName: 'events',
    fieldId: FIELD.id,
    selectRecords: (events) => events.filter(({ category }) => category === 'observation'),
  });
  await advanceTime();
  expect(source.getState().records).toEqual([]);

  await saveEntry('observation');
  const state = source.getState();
  expect(state).toMatchObject({ status: 'ready', records: [{ text: 'observation' }] });
  await saveEntry('other');
  expect(source.getState()).toBe(state);
  app.kill();
});
