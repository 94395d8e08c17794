import ExportScreen from './ExportScreen';

export default [{ name: 'Export', component: ExportScreen, titleKey: 'exports.title' }];
