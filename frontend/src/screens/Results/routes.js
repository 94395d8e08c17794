import PricesScreen from './PricesScreen';
import ReportScreen from './ReportScreen';

export default [
  { name: 'Prices', component: PricesScreen, titleKey: 'results.prices.title' },
  { name: 'Report', component: ReportScreen, titleKey: 'results.report.title' },
];
