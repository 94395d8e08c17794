export * from './accumulateWeather.js';
export * from './listFrostNights.js';
export * from './sprayWindows.js';
export * from './summarizeWeatherDays.js';
export * from './weatherAreas.js';
export * from './weatherCache.js';
export * from './weatherConditions.js';
export * from './weatherEvents.js';
