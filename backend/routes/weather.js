import { object } from 'yup';

import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { fieldIdsSchema, loadReadableFields } from '../middleware/loadReadableFields.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { createWeatherService } from '../services/weather/createWeatherService.js';

export function createWeatherRoutes({ weatherProvider }) {
  const weatherService = createWeatherService({ weatherProvider });

  const refreshWeather = createCallable(
    { schema: object({ fieldId: documentIdSchema }), requestQuota: 'weatherRefreshes' },
    async ({ data, caller }) => {
      const field = await requireFieldRole(caller, data.fieldId, 'viewer');
      const { cache, failureReason } = await weatherService.refreshFieldWeather(field);
      if (!cache) {
        const code = weatherProvider ? 'unavailable' : 'failed-precondition';
        throw createHttpsError(code, failureReason, `No weather is stored for field ${field.id}.`);
      }
      return {
        ...cache,
        fetchedAt: new Date(cache.fetchedAt).toISOString(),
        isStale: failureReason !== null,
        failureReason,
      };
    },
  );

  const refreshFarmWeather = createCallable(
    { schema: fieldIdsSchema, requestQuota: 'weatherRefreshes' },
    async ({ data, caller }) =>
      weatherService.refreshFarmWeather(await loadReadableFields(caller, data.fieldIds)),
  );

  return { refreshWeather, refreshFarmWeather };
}
