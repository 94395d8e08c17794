import {
  DomainError,
  PRESCRIPTION_FORMATS,
  RATE_UNITS,
  createExportWriter,
  createZones,
  getDefaultPatchAreaHa,
  getDefaultSelection,
  loadLayer,
  validateRate,
  writePrescriptionFiles,
} from '@barazda/core';
import { pairs } from 'd3-array';

const NO_DATA_DESCRIPTION = 'No data';
const LOCALIZATION = { translate: () => NO_DATA_DESCRIPTION, formatValue: String };

/** Parses the JSON of `--prescription`, or throws an error that names the invalid key. */
export function parsePrescriptionRequest(json) {
  const request = JSON.parse(json);
  const { layer, thresholds, rates, unit, exportFormat } = request;
  const units = Object.values(RATE_UNITS).flat();
  function assertValid(isValid, message) {
    if (!isValid) throw new Error(`--prescription: ${message}.`);
  }
  assertValid(typeof layer === 'string', 'layer must be a quantity or a column header');
  assertValid(units.includes(unit), `unit must be one of ${units.join(', ')}`);
  assertValid(
    PRESCRIPTION_FORMATS.includes(exportFormat),
    `exportFormat must be one of ${PRESCRIPTION_FORMATS.join(', ')}`,
  );
  assertValid(
    thresholds?.every?.(Number.isFinite) && pairs(thresholds).every(([low, high]) => low < high),
    'thresholds must be ascending numbers',
  );
  assertValid(
    Array.isArray(rates) && rates.length === thresholds.length + 1,
    'rates must have one item more than thresholds',
  );
  for (const rate of rates) {
    assertValid(!validateRate(rate, unit), `${validateRate(rate, unit)}: ${rate} ${unit}`);
  }
  return request;
}

async function createPrescription(context, { layer: layerName, thresholds, rates, unit, product }) {
  const { field, grid, catalog } = context;
  const findMetric = (key) =>
    catalog.find((metric) => metric[key]?.toLowerCase() === layerName.toLowerCase());
  const metric = findMetric('name') ?? findMetric('quantityId');
  const layer = metric && (await loadLayer(context, getDefaultSelection(context, metric)));
  const settings = {
    method: 'thresholds',
    thresholds,
    minAreaHa: getDefaultPatchAreaHa(field.areaHa),
  };
  const zoneMap =
    layer && !layer.categories && (await createZones(grid, [layer], settings, LOCALIZATION));
  if (!zoneMap) return null;
  // A range without ground has no zone, so a zone's range follows from its level, not its index.
  const getRate = ({ level, description }) =>
    description === NO_DATA_DESCRIPTION
      ? 0
      : rates[Math.round(((level + 1) / 2) * thresholds.length)];
  return {
    id: JSON.stringify([field.name, grid.origin, layerName, product, rates, unit]),
    product: String(product ?? layerName),
    rateUnit: unit,
    rates: zoneMap.zones.map(getRate),
    zoneMap,
    untreatedMarkers: [],
  };
}

/** The bytes that the app exports for `items` of `{ field, grid, prescription }`. */
export async function encodePrescriptions(items, exportFormat) {
  const parts = [];
  const writer = createExportWriter({
    writeBytes: (bytes) => parts.push(bytes),
    yieldControl() {},
  });
  await writePrescriptionFiles(writer, items, exportFormat);
  await writer.finishExport();
  return Buffer.concat(parts);
}

/** One export with a prescription for each of the layer `contexts` that has the requested layer. */
export async function exportPrescription(contexts, request) {
  const items = [];
  for (const context of contexts) {
    const prescription = await createPrescription(context, request);
    if (prescription) items.push({ field: context.field, grid: context.grid, prescription });
  }
  if (items.length === 0) {
    throw new DomainError('layerNotFound', `No field has a numeric layer "${request.layer}".`);
  }
  return encodePrescriptions(items, request.exportFormat);
}
