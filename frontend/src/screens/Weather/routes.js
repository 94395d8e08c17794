import WeatherScreen from './WeatherScreen';

export default [{ name: 'Weather', component: WeatherScreen, titleKey: 'weather.title' }];
