import RainScreen from './RainScreen';

export default [{ name: 'Rain', component: RainScreen, titleKey: 'today.rain.title' }];
