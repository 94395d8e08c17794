import { test as baseTest, expect } from '@playwright/test';
import { closeClients } from '../../support/index.js';

/** Returns the list that collects the uncaught errors of every page in `context`. */
async function prepareContext(context) {
  const pageErrors = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  // Against a running Metro, a saved file must not reload the page in mid-test.
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
  return pageErrors;
}

export const test = baseTest.extend({
  context: async ({ context }, use) => {
    const pageErrors = await prepareContext(context);
    await use(context);
    expect(pageErrors).toEqual([]);
  },

  /** A page with its own storage, for a second user or device. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    const pageErrors = await prepareContext(context);
    await use(await context.newPage());
    await context.close();
    expect(pageErrors).toEqual([]);
  },

  emulatorClients: [
    async ({}, use) => {
      await use();
      await closeClients();
    },
    { scope: 'worker', auto: true },
  ],
});
