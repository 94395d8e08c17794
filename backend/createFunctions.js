// Must be evaluated before the routes: a function reads the global options when it is defined.
import './config/globalOptions.js';
import * as accountRoutes from './routes/account.js';
import * as batchRoutes from './routes/batches.js';
import * as boundaryRoutes from './routes/boundaries.js';
import * as fieldRoutes from './routes/fields.js';
import * as importPreviewRoutes from './routes/importPreview.js';
import * as importRoutes from './routes/imports.js';
import { createJobRoutes } from './routes/jobs.js';
import * as layerRoutes from './routes/layers.js';
import * as memberRoutes from './routes/members.js';
import * as recordRoutes from './routes/records.js';
import * as resultRoutes from './routes/results.js';
import * as seasonRoutes from './routes/seasons.js';
import * as uploadRoutes from './routes/uploads.js';
import { createWeatherRoutes } from './routes/weather.js';
import { createWebsiteRoutes } from './routes/website.js';

/** Returns every Cloud Function by name. `weatherProvider` is null when none is configured. */
export function createFunctions({ weatherProvider, loadWebsiteBundle }) {
  return {
    ...accountRoutes,
    ...batchRoutes,
    ...boundaryRoutes,
    ...fieldRoutes,
    ...importPreviewRoutes,
    ...importRoutes,
    ...layerRoutes,
    ...memberRoutes,
    ...recordRoutes,
    ...resultRoutes,
    ...seasonRoutes,
    ...uploadRoutes,
    ...createJobRoutes({ weatherProvider }),
    ...createWeatherRoutes({ weatherProvider }),
    ...createWebsiteRoutes({ loadWebsiteBundle }),
  };
}
