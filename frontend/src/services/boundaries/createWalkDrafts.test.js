import { AppState } from 'react-native';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createWalkDrafts } from './createWalkDrafts';

jest.useFakeTimers();

const TRACK = { positions: [[20.2, 47.1]] };

async function openTab(device) {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const walkDrafts = createWalkDrafts(device.startSession());
  const [, onAppStateChange] = addEventListener.mock.lastCall;
  await advanceTime();
  return {
    ...walkDrafts,
    async listIdsOnReturn() {
      onAppStateChange('active');
      await advanceTime();
      return walkDrafts.getState().drafts.map(({ id }) => id);
    },
  };
}

test("two tabs keep each other's walks, and a removed one stays removed", async () => {
  const device = createFakeDevice();
  const [firstTab, secondTab] = [await openTab(device), await openTab(device)];
  await firstTab.updateDraft('north', TRACK);
  await advanceTime(1000);
  await secondTab.updateDraft('south', TRACK);
  expect(await firstTab.listIdsOnReturn()).toEqual(['south', 'north']);

  await secondTab.removeDraft('south');
  await firstTab.updateDraft('north', { isFinished: true });
  expect(await firstTab.listIdsOnReturn()).toEqual(['north']);
});

test('a walk that a full device cannot store survives a return to the app', async () => {
  const tab = await openTab(Object.assign(createFakeDevice(), { quota: 0 }));
  await expect(tab.updateDraft('north', TRACK)).rejects.toThrow('disk is full');
  expect(await tab.listIdsOnReturn()).toEqual(['north']);
});
