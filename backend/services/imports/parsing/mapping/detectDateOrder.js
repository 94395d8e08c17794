import { DATE_ORDERS } from '@barazda/core';
import { dependsOnDateOrder, parseDate } from '../cells/dates.js';
import { splitDateTime } from '../cells/times.js';

const getDateText = (cell) => (typeof cell === 'string' ? splitDateTime(cell).dateText : '');

function describeOrder(order, dateTexts) {
  const days = dateTexts.map((text) => parseDate(text, order)).filter(Number.isFinite);
  days.sort((a, b) => a - b);
  return { order, validCount: days.length, spanMs: days.at(-1) - days[0] };
}

/** Returns the orders that fit the dates, the one that puts them closest together first. */
function findPlausibleOrders(dateTexts) {
  const [best, ...others] = DATE_ORDERS.map((order) => describeOrder(order, dateTexts)).sort(
    (a, b) => b.validCount - a.validCount || a.spanMs - b.spanMs,
  );
  const isDotted = dateTexts.every((text) => text.includes('.'));
  const isPlausible = ({ order, validCount, spanMs }) => {
    if (validCount === 0) return false;
    if (order === 'yearFirst') return validCount === best.validCount && spanMs <= best.spanMs;
    const isOnlyOrder = (text) =>
      Number.isNaN(parseDate(text, best.order)) && !Number.isNaN(parseDate(text, order));
    if (dateTexts.some(isOnlyOrder)) return true;
    // No country writes the month first with full stops.
    return validCount === best.validCount && !(order === 'monthFirst' && isDotted);
  };
  return [best, ...others.filter(isPlausible)].map(({ order }) => order);
}

/**
 * Returns `{ candidates, example }`. Each candidate has the `value` of a possible order and the
 * `result` that it gives for the example. There is none when the order does not matter.
 */
export function detectDateOrder(table, columnIndex) {
  const sampleCells = table.columns[columnIndex]?.sampleCells ?? [];
  const isUnordered = (cell) => !/^\d{4}/.test(cell) && dependsOnDateOrder(getDateText(cell));
  // A stray "01/02/2026" among ISO dates is a bad row, not a question.
  if (sampleCells.filter(isUnordered).length <= sampleCells.length / 3) return { candidates: [] };

  const distinctTexts = new Set();
  let previousCell;
  table.forEachRow(
    (cells) => {
      if (cells[columnIndex] !== previousCell) distinctTexts.add(getDateText(cells[columnIndex]));
      previousCell = cells[columnIndex];
    },
    [columnIndex],
  );
  const dateTexts = [...distinctTexts].filter(dependsOnDateOrder);
  const orders = findPlausibleOrders(dateTexts);
  const countResults = (text) => new Set(orders.map((order) => parseDate(text, order))).size;
  const example =
    dateTexts.find((text) => countResults(text) === orders.length) ??
    dateTexts.find((text) => countResults(text) > 1);
  if (!example) return { candidates: [] };
  const candidates = orders.map((order) => ({
    value: order,
    result: new Date(parseDate(example, order)).toJSON()?.slice(0, 10) ?? null,
  }));
  return { candidates, example };
}
