export * from './dayKeys.js';
export * from './dayPeriods.js';
export * from './timeZones.js';
