import { COLORS } from '../../constants/theme';

const COLUMNS = [
  { key: 'fieldName', flex: 5, isText: true },
  { key: 'cropName', flex: 5, isText: true },
  { key: 'variety', flex: 3.5, isText: true },
  { key: 'areaHa', flex: 3 },
  { key: 'massTonnes', flex: 3.2 },
  { key: 'yieldTonnesPerHa', flex: 3.2 },
  { key: 'relativeYieldPct', flex: 3 },
  { key: 'marginPerHa', flex: 4.2, isMoney: true },
  { key: 'margin', flex: 4.4, isMoney: true },
];

export const listResultColumns = ({ hasOwnFields }) =>
  COLUMNS.filter(({ isMoney }) => hasOwnFields || !isMoney);

/** Texts start from A, and numbers from the largest. */
export const createOrder = (key) => ({
  key,
  isDescending: !COLUMNS.find((column) => column.key === key).isText,
});

export const reverseOrder = (order) => ({ ...order, isDescending: !order.isDescending });

export const getMarginColor = ({ margin }) => (margin < 0 ? COLORS.error : undefined);
