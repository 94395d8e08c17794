import { QUANTITIES } from '@barazda/core';
import { max, min, sum } from 'd3-array';
import { listChildren } from '../../../../files/index.js';
import { getChannel, scaleValue } from './channels.js';

/**
 * A task's counters run on when it is resumed, so the last TIM that has one holds its total.
 * Sections add up, but a tractor and its implement count the same work.
 */
function readTotal({ element, elementsById }, ddi) {
  const listValues = (time) =>
    listChildren(time, 'DLV').filter(
      ({ A: hexDdi, B: value }) => value && parseInt(hexDdi, 16) === ddi,
    );
  const lastTime = listChildren(element, 'TIM')
    .toSorted((first, second) => Date.parse(first.A) - Date.parse(second.A))
    .findLast((time) => listValues(time).length > 0);
  const counters = listValues(lastTime)
    .map((logValue) => {
      const channel = getChannel(logValue, elementsById);
      return { depth: channel.depth, value: scaleValue(Number(logValue.B), channel) };
    })
    .filter(({ value }) => Number.isFinite(value));
  const topDepth = min(counters, ({ depth }) => depth);
  const values = counters.filter(({ depth }) => depth === topDepth).map(({ value }) => value);
  return topDepth > 0 ? sum(values) : max(values);
}

function readTotals(task) {
  const entries = QUANTITIES.map(({ id, totalDdis = [] }) => [
    id,
    totalDdis.map((ddi) => readTotal(task, ddi)).find((total) => total !== undefined),
  ]).filter(([, total]) => total !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** The dataset `properties` of a task, and the `labels` that hold for all of its rows. */
export function describeTask(task, channels) {
  const { element, elementsById } = task;
  const partfield = elementsById.get(element.E);
  const joinNames = (names) => [...new Set(names)].filter(Boolean).sort().join(' + ');
  return {
    properties: {
      name: element.B ?? element.A ?? null,
      fieldReference: partfield ? { id: partfield.A, name: partfield.C ?? '' } : null,
      totals: readTotals(task),
    },
    labels: {
      crop: elementsById.get(partfield?.G)?.B,
      variety: elementsById.get(partfield?.H)?.B,
      product: joinNames(listChildren(element, 'PAN').map(({ A: id }) => elementsById.get(id)?.B)),
      // Two machines of one model differ only in their serial number.
      machine: joinNames(
        channels.map(({ device }) => [...new Set([device?.B, device?.E])].join(' ').trim()),
      ),
    },
  };
}
