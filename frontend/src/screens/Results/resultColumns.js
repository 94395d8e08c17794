import { COLORS } from '../../constants/theme';

const COLUMNS = [
  { key: 'fieldName', flex: 5, isText: true },
  { key: 'cropName', flex: 5.5, minWidth: 118, isText: true },
  { key: 'variety', flex: 3.5, isText: true },
  { key: 'areaHa', flex: 3, minWidth: 84 },
  { key: 'massTonnes', flex: 3, minWidth: 88 },
  { key: 'yieldTonnesPerHa', flex: 3, minWidth: 92 },
  { key: 'relativeYieldPct', flex: 4, minWidth: 84 },
  { key: 'marginPerHa', flex: 4, minWidth: 120, isMoney: true },
  { key: 'margin', flex: 4, minWidth: 128, isMoney: true },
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
