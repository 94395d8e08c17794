export * from './farmRecords.js';
export * from './farmWeather.js';
export * from './fieldDigest.js';
