import { getCell } from '../grid/index.js';

/** An example file in the standard format, with positions on the user's own field. */
export function createReadingsTemplate({ grid, dayKey, metricNames }) {
  const formatPosition = (fraction) => {
    const [longitude, latitude] = getCell(grid, Math.floor(fraction * grid.cellCount)).centroid;
    return `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  };
  const lines = [
    'timestamp,metric,value,unit,lat,lon',
    `${dayKey}T06:00:00,${metricNames.soilMoisture},24.5,%,${formatPosition(0.3)}`,
    `${dayKey}T06:00:00,${metricNames.soilMoisture},21.8,%,${formatPosition(0.7)}`,
    `${dayKey}T07:00:00,${metricNames.rainfall},3.2,mm,,`,
  ];
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return `\uFEFF${lines.join('\r\n')}\r\n`;
}
