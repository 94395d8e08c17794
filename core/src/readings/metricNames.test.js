import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMetricRole } from './metricNames.js';

test('getMetricRole recognises English and Hungarian metric names', () => {
  const metricsByRole = {
    yield: ['VRYIELDVOL|bu1ac-1', 'Yld Mass(Dry)|tonne/ha', 'Hozam|t/ha', 'Termésátlag|t/ha'],
    soilMoisture: ['soil_moisture|%', 'VWC_10cm|m3/m3', 'Talajnedvesség|%'],
    rainfall: ['Rain_Tot|mm', 'precipMm|mm', 'CSAPADÉK|mm', 'Eső|', 'r|mm', 'Rainfall|inches'],
    elevation: ['Elevation|ft', 'GPS altitude|m', 'Tengerszint feletti magasság|m', 'Magasság|m'],
    telemetry: ['SWATHWIDTH|ft', 'Batt_Min|Volts'],
    other: [
      'Grain depth|mm',
      'Drainage|mm',
      'Rain|mm/h',
      'Rain rate|mm',
      'Accumulated rain|mm',
      'Halmozott csapadék|mm',
      'Vágási magasság|cm',
      'Sun elevation|deg',
      'Yield moisture|%',
    ],
  };
  for (const [expected, metrics] of Object.entries(metricsByRole)) {
    for (const metric of metrics)
      assert.equal(getMetricRole(...metric.split('|')), expected, metric);
  }
});
