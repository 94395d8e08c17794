import { test as baseTest, expect } from '@playwright/test';
import { closeClients } from '../../support/index.js';
import { trackListenTargets } from './trackListenTargets.js';

/** Returns the teardown, which closes `context` and fails on its pages' uncaught errors. */
async function prepareContext(context) {
  const pageErrors = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  const removeListenTargets = trackListenTargets(context);
  // Against a running Metro, a saved file must not reload the page in mid-test.
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
  return async () => {
    await context.close();
    await removeListenTargets();
    expect(pageErrors).toEqual([]);
  };
}

export const test = baseTest.extend({
  context: async ({ context }, use) => {
    const closeContext = await prepareContext(context);
    await use(context);
    await closeContext();
  },

  /** A page with its own storage, for a second user or device. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    const closeContext = await prepareContext(context);
    await use(await context.newPage());
    await closeContext();
  },

  emulatorClients: [
    async ({}, use) => {
      await use();
      await closeClients();
    },
    { scope: 'worker', auto: true },
  ],
});
