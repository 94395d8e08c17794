import { groups, sum } from 'd3-array';
import { findCellRegions, outlineRegions } from '../grid/index.js';
import { NO_DATA_CLASS } from '../layers/index.js';
import { getDisplayConversion } from '../units/index.js';

/** The zone number of the cells without data, which get the default rate. */
export const NO_DATA_ZONE_NUMBER = 0;

export const RATE_UNITS = {
  metric: ['kg/ha', 'l/ha', 't/ha', 'seeds/ha'],
  imperial: ['lb/ac', 'gal/ac', 'seeds/ac'],
};

const MAX_RATE = 100000000;

/** The attribute table of a shapefile is written with three decimals. */
const roundAttribute = (value) => Number(value.toFixed(3));

/** Returns the error reason for a rate, or undefined. */
export function validateRate(rate) {
  if (rate === undefined) return 'rateRequired';
  return rate >= 0 && rate <= MAX_RATE && roundAttribute(rate) === rate ? undefined : 'invalidRate';
}

/** The `{ zoneNumber, areaHa }` of everything that needs a rate. The areas sum to the field's. */
export function listPrescriptionZones({ zones, noDataAreaHa }) {
  const noDataZone = { zoneNumber: NO_DATA_ZONE_NUMBER, areaHa: noDataAreaHa };
  return noDataAreaHa > 0 ? [...zones, noDataZone] : zones;
}

/** The `{ amount, unit }` of product needed. `rates` is keyed by zone number. */
export function computeProductTotal(zoning, { rates, rateUnit }) {
  const [unit, areaUnit] = rateUnit.split('/');
  const { convert } = getDisplayConversion('ha', areaUnit === 'ac' ? 'imperial' : 'metric');
  const amount = sum(
    listPrescriptionZones(zoning),
    ({ zoneNumber, areaHa }) => convert(areaHa) * rates[zoneNumber],
  );
  return { amount, unit };
}

/** A GeoJSON FeatureCollection that equals the field, with one Polygon per contiguous zone part. */
export function buildPrescription(grid, { zoneLayer }, { rates, rateUnit }) {
  const regionsByZone = groups(findCellRegions(grid, zoneLayer.classIndexes), ({ classIndex }) =>
    classIndex === NO_DATA_CLASS ? NO_DATA_ZONE_NUMBER : classIndex + 1,
  );
  const features = regionsByZone.flatMap(([zoneNumber, regions]) => {
    if (!Number.isFinite(rates[zoneNumber])) {
      throw new RangeError(`rates has no finite value for zone ${zoneNumber}`);
    }
    const properties = { ZONE: zoneNumber, RATE: rates[zoneNumber], UNIT: rateUnit };
    return outlineRegions(grid, regions).map((geometry) => ({
      type: 'Feature',
      properties,
      geometry,
    }));
  });
  return { type: 'FeatureCollection', features };
}
