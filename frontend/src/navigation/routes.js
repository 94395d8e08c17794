import accountRoutes from '../screens/Account/routes';
import analysisRoutes from '../screens/Analysis/routes';
import batchesRoutes from '../screens/Batches/routes';
import boundariesRoutes from '../screens/Boundaries/routes';
import calendarRoutes from '../screens/Calendar/routes';
import exportsRoutes from '../screens/Exports/routes';
import fieldViewRoutes from '../screens/FieldView/routes';
import importsRoutes from '../screens/Imports/routes';
import mapRoutes from '../screens/Map/routes';
import markersRoutes from '../screens/Markers/routes';
import membersRoutes from '../screens/Members/routes';
import operationsRoutes from '../screens/Operations/routes';
import recordsRoutes from '../screens/Records/routes';
import seasonsRoutes from '../screens/Seasons/routes';
import syncRoutes from '../screens/Sync/routes';
import weatherRoutes from '../screens/Weather/routes';

/** The screens above the tabs, as { name, component, titleKey, options? }. */
export default [
  ...accountRoutes,
  ...analysisRoutes,
  ...batchesRoutes,
  ...boundariesRoutes,
  ...calendarRoutes,
  ...exportsRoutes,
  ...fieldViewRoutes,
  ...importsRoutes,
  ...mapRoutes,
  ...markersRoutes,
  ...membersRoutes,
  ...operationsRoutes,
  ...recordsRoutes,
  ...seasonsRoutes,
  ...syncRoutes,
  ...weatherRoutes,
];
