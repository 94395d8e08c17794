import { computeDistanceM } from '@barazda/core';
import { median, pairs } from 'd3-array';

const MIN_MATCHING_SHARE = 0.9;
/** Between a centimetre and an inch. */
const MAX_METRIC_STEP_M = 0.016;

const readNumber = (cell) => Number(String(cell).trim().replace(',', '.') || NaN);
const isBetween = (minimum, maximum) => (cell) =>
  readNumber(cell) >= minimum && readNumber(cell) <= maximum;
const isCoordinate = (limit) => (cell) =>
  isBetween(-limit, limit)(cell) && !Number.isInteger(readNumber(cell));
const isName = (cell) => /\p{L}{2}/u.test(cell ?? '');

const POSITION_COLUMNS = [
  { name: 'Longitude', role: 'longitude', isValid: isCoordinate(180) },
  { name: 'Latitude', role: 'latitude', isValid: isCoordinate(90) },
];
const MOISTURE_COLUMN = { name: 'Moisture', unit: '%', isValid: isBetween(0, 100) };
const LABEL_COLUMNS = [
  { name: 'Serial number', role: 'category' },
  { name: 'Field', role: 'ignore' },
  { name: 'Load', role: 'ignore' },
  { name: 'Crop', role: 'category', isValid: isName },
];
const ADVANCED_COLUMNS = [
  ...POSITION_COLUMNS,
  { name: 'Flow', unit: 'lb/s', metricUnit: '', isValid: isBetween(0, 1000) },
  { name: 'Time', role: 'timestamp', isValid: isBetween(6e8, 4.1e9) },
  { name: 'Interval', unit: 's', isValid: isBetween(0, 10) },
  { name: 'Distance', unit: 'in', metricUnit: 'cm', isValid: isBetween(0, 3000) },
  { name: 'Swath', unit: 'in', metricUnit: 'cm', isValid: isBetween(0, 2000) },
  MOISTURE_COLUMN,
  { name: 'Header status', isValid: isBetween(0, 255) },
  { name: 'Pass', role: 'ignore' },
  ...LABEL_COLUMNS,
  { name: 'GPS status', role: 'ignore' },
  { name: 'PDOP', role: 'ignore' },
  { name: 'Altitude', unit: 'ft', metricUnit: 'm' },
];
const BASIC_COLUMNS = [
  ...POSITION_COLUMNS,
  { name: 'Yield', unit: 'bu/ac', isValid: isBetween(0, 2000) },
  MOISTURE_COLUMN,
  // So few numbers could be anything, but the monitor numbers its fields "F1:", "F2:"…
  ...LABEL_COLUMNS.with(1, { ...LABEL_COLUMNS[1], isValid: (cell) => /^\s*F\d+:/.test(cell) }),
];

/** Whether the logged distances match the positions in centimetres. The flow's unit is then unknown. */
function hasMetricDistances(rows) {
  const distanceIndex = ADVANCED_COLUMNS.findIndex(({ name }) => name === 'Distance');
  const getPosition = (cells) => cells.slice(0, 2).map(readNumber);
  const computeStepM = (previous, cells) =>
    computeDistanceM(getPosition(previous), getPosition(cells)) / readNumber(cells[distanceIndex]);
  return median(pairs(rows, computeStepM)) < MAX_METRIC_STEP_M;
}

/** The headings of Ag Leader's Advanced or Basic text export, which has none, or null for other `rows`. */
export function findAgLeaderHeadings(rows) {
  const matchesLayout = (columns) => {
    const isValidRow = (cells) =>
      columns.every(({ isValid }, index) => isValid?.(cells[index]) ?? true);
    return rows.length > 0 && rows.filter(isValidRow).length >= MIN_MATCHING_SHARE * rows.length;
  };
  const columns = [ADVANCED_COLUMNS, BASIC_COLUMNS].find(matchesLayout);
  if (!columns) return null;
  const isMetric = columns === ADVANCED_COLUMNS && hasMetricDistances(rows);
  return columns
    .slice(
      0,
      median(rows, (cells) => cells.length),
    )
    .map(({ name, role = 'measurement', unit = '', metricUnit = unit }) => ({
      name,
      label: name,
      role,
      unit: isMetric ? metricUnit : unit,
    }));
}
