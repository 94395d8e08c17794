export * from './accumulateWeather.js';
export * from './findFrostWarning.js';
export * from './sprayWindows.js';
export * from './summarizeWeatherDays.js';
export * from './weatherCache.js';
export * from './weatherConditions.js';
