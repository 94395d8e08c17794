import { parseSeasonId } from '../seasons/index.js';
import { getDayKey } from '../time/index.js';
import { measureTreatedGround } from './prescriptions.js';

export const getPrescriptionMetricKey = ({ id }) => `prescription:${id}`;

/** One layer for each of `context.prescriptions`. A partly untreated cell has its mean rate. */
export const prescriptionProvider = {
  inputName: 'prescriptions',

  listMetrics: ({ prescriptions, field, localization: { translate } }) =>
    prescriptions.map((prescription) => ({
      key: getPrescriptionMetricKey(prescription),
      label: translate('prescriptions.layerLabel', {
        product: prescription.product,
        harvestYear: parseSeasonId(prescription.seasonId).harvestYear,
      }),
      quantityId: 'targetRate',
      unit: prescription.rateUnit,
      statistics: [{ value: 'mean', label: translate('readings.statistics.mean') }],
      dayKeys: [getDayKey(prescription.createdAt, field.timeZone)],
      periods: [],
      isUndated: true,
      prescription,
    })),

  getVersion: (context, { metric: { prescription } }) =>
    [prescription.rateUnit, prescription.rates, prescription.untreatedAreas].join(),

  loadValues({ grid }, { metric: { label, prescription } }) {
    const { rates, zoneMap } = prescription;
    const { treatedShares, zoneAreasHa } = measureTreatedGround(grid, prescription);
    return {
      label,
      zoneAreasHa,
      treatedShares,
      values: treatedShares.map(
        (share, cellIndex) => share * rates[zoneMap.zoneIndexes[cellIndex]],
      ),
    };
  },
};
