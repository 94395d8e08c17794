import { getUnitDimension } from '../units/normalizeUnit.js';
import { MACHINE_QUANTITIES } from './machineQuantities.js';
import { SITE_QUANTITIES } from './siteQuantities.js';

const { label, telemetry, ...operationGroups } = MACHINE_QUANTITIES;

/**
 * What a column can mean, in listing order. Beside its names, a definition has:
 *
 * - `units`: the metric display unit of each dimension that it can have. Without them, the
 *   quantity is categorical. `impliedUnit` applies where the file states none.
 * - `headers`: a pattern over the header's lower-case words without accents, unless `exclusions`
 *   match. `headersWithUnit` count only with a fitting unit, and `contextHeaders` only beside one
 *   of `contextIds`. `qualifiers` are words that do not make it another series.
 * - `ddis` and `totalDdis`: ISO 11783-11 identifiers of logged values and of task totals.
 * - `unitChoices`: results depend on its unit, so the preview offers these for a column without
 *   one, ordered by how close they bring it to `typicalValue`.
 */
export const QUANTITIES = Object.entries({
  ...operationGroups,
  ...SITE_QUANTITIES,
  label,
  telemetry,
}).flatMap(([group, definitions]) =>
  Object.entries(definitions).map(([id, { units, ...definition }]) => ({
    id,
    group,
    units: units ?? [''],
    unit: units?.[0] ?? '',
    dimension: getUnitDimension(units?.[0]),
    isCategorical: !units,
    isTelemetry: group === 'telemetry',
    isSummable: false,
    palette: 'viridis',
    contextIds: ['yield', 'massFlow'],
    ...definition,
  })),
);

const QUANTITIES_BY_ID = new Map(QUANTITIES.map((quantity) => [quantity.id, quantity]));

export function getQuantity(quantityId) {
  return QUANTITIES_BY_ID.get(quantityId) ?? null;
}
