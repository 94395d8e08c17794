/** Formats rows `{ timeMs, metric, value, unit, lat?, lon? }` in the app's own CSV format. */
export function formatReadingsCsv(readings) {
  const lines = readings.map(({ timeMs, metric, value, unit, lat, lon }) => {
    const timestamp = new Date(timeMs).toISOString().replace('.000', '');
    return [timestamp, metric, value, unit, lat?.toFixed(7), lon?.toFixed(7)].join(',');
  });
  return ['timestamp,metric,value,unit,lat,lon'].concat(lines, '').join('\n');
}
