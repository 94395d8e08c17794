import accountRoutes from '../screens/Account/routes';
import analysisRoutes from '../screens/Analysis/routes';
import exportsRoutes from '../screens/Exports/routes';
import fieldEditorRoutes from '../screens/FieldEditor/routes';
import fieldsRoutes from '../screens/Fields/routes';
import fieldViewRoutes from '../screens/FieldView/routes';
import importPreviewRoutes from '../screens/ImportPreview/routes';
import logRoutes from '../screens/Log/routes';
import markersRoutes from '../screens/Markers/routes';
import membersRoutes from '../screens/Members/routes';
import uploadsRoutes from '../screens/Uploads/routes';
import weatherRoutes from '../screens/Weather/routes';

/** The screens above the tabs, as { name, component, titleKey, options? }. */
export default [
  ...accountRoutes,
  ...analysisRoutes,
  ...exportsRoutes,
  ...fieldEditorRoutes,
  ...fieldsRoutes,
  ...fieldViewRoutes,
  ...importPreviewRoutes,
  ...logRoutes,
  ...markersRoutes,
  ...membersRoutes,
  ...uploadsRoutes,
  ...weatherRoutes,
];
