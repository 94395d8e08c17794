import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { clearSignedOutUsers } from './clearSignedOutUsers';

jest.mock('./accountTombstones', () => ({
  isAccountDeleted: async (firestore, uid) => uid === 'deleted',
}));

const listRetainedPaths = (uid) => [
  `barazda/queue/${uid}/record`,
  `barazda/settings/${uid}/unsentChoices`,
  `users/${uid}/queue/photo`,
  `users/${uid}/drafts/entry.json`,
  `users/${uid}/boundary-track.json`,
  `users/${uid}/imagery.json`,
];
const listAllPaths = (uid) => [
  ...listRetainedPaths(uid),
  `barazda/cache/${uid}/fieldList`,
  `barazda/unlistedStore/${uid}/value`,
  `users/${uid}/fields/field/readings/chunk.json`,
  `users/${uid}/fieldList.cache.json`,
  `users/${uid}/unlistedDirectory/value`,
];

function createUsedDevice() {
  const device = createFakeDevice();
  for (const path of ['signedIn', 'signedOut', 'deleted'].flatMap(listAllPaths)) {
    (path.startsWith('users/') ? device.files : device.items).set(path, 'content');
  }
  return device;
}

function startServices(device, operationCount = Infinity) {
  const { services, killAfter } = device.startSession();
  killAfter(operationCount);
  services.fileStore.removeTemporaryFiles = jest.fn();
  return services;
}

test.each([0, 3, 6, 9, 12, Infinity])(
  'only unsynced work and settings outlive a sign-out that stopped after %d operations',
  async (operationCount) => {
    const device = createUsedDevice();
    const getUser = () => ({ uid: 'signedIn' });
    clearSignedOutUsers(startServices(device, operationCount), getUser);
    await new Promise((resolve) => setTimeout(resolve));
    const services = startServices(device);
    await clearSignedOutUsers(services, getUser);

    expect([...device.items.keys(), ...device.files.keys()].sort()).toEqual(
      [...listAllPaths('signedIn'), ...listRetainedPaths('signedOut')].sort(),
    );
    expect(services.fileStore.removeTemporaryFiles).not.toHaveBeenCalled();
  },
);

test('exports and picked files are removed once nobody is signed in', async () => {
  const services = startServices(createUsedDevice());
  await clearSignedOutUsers(services, () => null);
  expect(services.fileStore.removeTemporaryFiles).toHaveBeenCalled();
});
