import PricesScreen from './PricesScreen';

export default [{ name: 'Prices', component: PricesScreen, titleKey: 'results.prices.title' }];
