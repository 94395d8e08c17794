import { QUANTITIES } from '@barazda/core';
import { group, max, sort, sum } from 'd3-array';
import { listChildren } from '../../../../files/index.js';
import { getChannel, scaleValue } from './channels.js';
import { foldChannels } from './foldChannels.js';

/** Tools that work the same ground each count all of it, but each applies its own product. */
const PRODUCT_QUANTITY_IDS = ['mass', 'dryMass', 'volume', 'seedCount'];

/** A tractor and its implement count the same work, and a counter at zero was not running. */
function readCounter(time, elementsById, ddi, quantityId) {
  const counters = listChildren(time, 'DLV')
    .filter(({ A: hexDdi, B: value }) => Number(value) && parseInt(hexDdi, 16) === ddi)
    .map((logValue) => {
      const channel = getChannel(logValue, elementsById);
      const maximum = scaleValue(Number(logValue.B), channel);
      return { channel, maximum, nonZeroCount: 1 };
    })
    .filter(({ maximum }) => Number.isFinite(maximum));
  const { graph, series } = foldChannels(counters);
  const values = graph.createValues();
  for (const { channel, maximum } of counters) values[graph.getChannelSlot(channel)] = maximum;
  graph.runSteps(values);
  const combineTools = PRODUCT_QUANTITY_IDS.includes(quantityId) ? sum : max;
  const machines = group(
    series.filter((item) => item.ddi === ddi),
    ({ node }) => node.root,
  );
  return max(machines.values(), (tools) => combineTools(tools, ({ slot }) => values[slot]));
}

/**
 * A task's counters run on when it is resumed, so the largest is its total, even where the TIM
 * elements were counted out of order. Of an average, it is the latest.
 */
function readTotal({ element, elementsById }, ddi, { id, isSummable }) {
  const values = sort(listChildren(element, 'TIM'), ({ A: start }) => Date.parse(start))
    .map((time) => readCounter(time, elementsById, ddi, id))
    .filter((value) => value !== undefined);
  return isSummable ? max(values) : values.at(-1);
}

function readTotals(task) {
  const entries = QUANTITIES.map((quantity) => [
    quantity.id,
    quantity.totalDdis
      ?.map((ddi) => readTotal(task, ddi, quantity))
      .find((total) => total !== undefined),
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
        channels.map(({ node: { device } }) => [...new Set([device.B, device.E])].join(' ').trim()),
      ),
    },
  };
}
