export * from './dayKeys.js';
export * from './timeZones.js';
