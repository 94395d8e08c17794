import {
  createColumnConverter,
  findQuantityUnit,
  getQuantity,
  matchQuantities,
} from '../quantities/index.js';
import { removeAccents } from '../removeAccents.js';

/** By operation type, the quantities that can be its rate, in order of preference. */
const RATE_QUANTITY_IDS = {
  harvest: ['yield'],
  sowing: ['appliedRate', 'targetRate'],
  application: ['appliedRate', 'targetRate'],
};
const MACHINE_QUANTITY_IDS = ['width', 'distance', 'duration', 'speed', 'area', 'workState'];
export const LABEL_QUANTITY_IDS = ['machine', 'variety', 'crop', 'product'];
const HARVEST_QUANTITY_IDS = ['massFlow', 'mass', 'grainMoisture', 'dryMatter'];
const IDLE_STATE_PATTERN =
  /^(0|off|up|no?|f(alse)?|raised|idle|inactive|disabled|not .*|ki|nem|fe[nl]n?t?|hamis|aus|nein|oben|falsch)$/;

export const getColumnUnit = (column) => findQuantityUnit(getQuantity(column.quantityId), column);

/** The columns that give a dataset's operation its total: one, or one each for seed and fertiliser. */
export function listRateColumns({ operationType, columns, isStandardFormat }) {
  const quantityIds = (!isStandardFormat && RATE_QUANTITY_IDS[operationType]) || [];
  const listColumns = (id) =>
    columns.filter((column) => column.isPrimary && column.quantityId === id);
  return quantityIds.map(listColumns).find((matches) => matches.length > 0) ?? [];
}

const isWetYield = (column) => column.moistureBasis === 'wet' && getColumnUnit(column) !== null;

const isWorkStateText = ({ name, categories }) =>
  categories && matchQuantities([{ name, unit: '' }])[0].quantityId === 'workState';

/** The columns that totals and cleaning read beside `rate`, by quantity id, and `wetYield`. */
export function findOperationColumns({ operationType, columns }, rate) {
  const quantityIds = [
    ...MACHINE_QUANTITY_IDS,
    ...LABEL_QUANTITY_IDS,
    ...(operationType === 'harvest' ? HARVEST_QUANTITY_IDS : []),
  ];
  const entries = [
    ['rate', rate],
    ['wetYield', rate?.moistureBasis === 'standard' && columns.find(isWetYield)],
    ['workState', columns.find(isWorkStateText)],
    ...quantityIds.map((id) => [
      id,
      columns.find((column) => column.isPrimary && column.quantityId === id),
    ]),
  ];
  return Object.fromEntries(entries.filter(([, column]) => column));
}

/** A column's values in its quantity's unit. A work state in words becomes 0 or 1. */
export function readColumnValues(column, role) {
  const { values, categories } = column;
  if (categories && role === 'workState') {
    const states = categories.map((text) =>
      IDLE_STATE_PATTERN.test(removeAccents(text).toLowerCase()) ? 0 : 1,
    );
    return Float32Array.from(values, (value) => states[value] ?? NaN);
  }
  const convertValue = !categories && createColumnConverter(column, getColumnUnit(column));
  const converted = new Float32Array(values);
  for (let row = 0; convertValue && row < values.length; row++)
    converted[row] = convertValue(values[row]);
  return converted;
}
