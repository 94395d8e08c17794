import accountRoutes from '../screens/Account/routes';
import analysisRoutes from '../screens/Analysis/routes';
import batchesRoutes from '../screens/Batches/routes';
import boundariesRoutes from '../screens/Boundaries/routes';
import calendarRoutes from '../screens/Calendar/routes';
import exportsRoutes from '../screens/Exports/routes';
import fieldViewRoutes from '../screens/FieldView/routes';
import importsRoutes from '../screens/Imports/routes';
import jobsRoutes from '../screens/Jobs/routes';
import mapRoutes from '../screens/Map/routes';
import markersRoutes from '../screens/Markers/routes';
import membersRoutes from '../screens/Members/routes';
import operationsRoutes from '../screens/Operations/routes';
import prescriptionsRoutes from '../screens/Prescriptions/routes';
import recordsRoutes from '../screens/Records/routes';
import resultsRoutes from '../screens/Results/routes';
import scoutingRoutes from '../screens/Scouting/routes';
import seasonsRoutes from '../screens/Seasons/routes';
import soilRoutes from '../screens/Soil/routes';
import storageRoutes from '../screens/Storage/routes';
import syncRoutes from '../screens/Sync/routes';
import todayRoutes from '../screens/Today/routes';
import weatherRoutes from '../screens/Weather/routes';
import zonesRoutes from '../screens/Zones/routes';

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
  ...jobsRoutes,
  ...mapRoutes,
  ...markersRoutes,
  ...membersRoutes,
  ...operationsRoutes,
  ...prescriptionsRoutes,
  ...recordsRoutes,
  ...resultsRoutes,
  ...scoutingRoutes,
  ...seasonsRoutes,
  ...soilRoutes,
  ...storageRoutes,
  ...syncRoutes,
  ...todayRoutes,
  ...weatherRoutes,
  ...zonesRoutes,
];
