import { randomInt } from 'node:crypto';

import { computeCentroid } from '@barazda/core';

import { createFakeWeatherControl } from '../fakes/createFakeWeatherProvider.js';
import { createRectangle, createTestField, getAdminDatabase } from './index.js';

/** A field at its own location in Hungary, with the control of the fake provider for it. */
export async function createWeatherTestField(owner) {
  const center = [19 + randomInt(100_000) / 100_000, 46.6 + randomInt(100_000) / 100_000];
  const boundary = createRectangle({ center, widthM: 400, heightM: 300 });
  const field = await createTestField(owner, { boundary });
  return {
    ...field,
    providerControl: createFakeWeatherControl(computeCentroid(boundary)),
    cacheReference: getAdminDatabase().doc(`weatherCache/${field.fieldId}`),
  };
}
