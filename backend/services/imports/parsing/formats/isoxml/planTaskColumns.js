import { MAX_IMPORT_METRICS, QUANTITIES } from '@barazda/core';
import { group, groups, max, min, sort, sum } from 'd3-array';
import { WIDTH_DDI, WORK_STATE_DDI } from './createWidthFolder.js';
import { foldChannels } from './foldChannels.js';

/** A device that logs one of these is the implement, and outranks the tractor and the terminal. */
const IMPLEMENT_DDIS = QUANTITIES.filter((quantity) =>
  ['harvest', 'application', 'sowing'].includes(quantity.group),
).flatMap(({ ddis = [] }) => ddis);
const SECTION_STATE_DDI = 161;

export const findQuantity = ({ ddi }) => QUANTITIES.find(({ ddis }) => ddis?.includes(ddi));

/**
 * A channel that is always zero is not fitted or not in use: a combine on the road has no yield. A
 * work state or an only rate stays, since it says that nothing was done.
 */
function dropIdleSeries(series) {
  const quantities = new Set(
    series.filter(({ nonZeroCount }) => nonZeroCount > 0).map(findQuantity),
  );
  return series.filter((item) => {
    if (item.nonZeroCount > 0) return true;
    const quantity = findQuantity(item);
    const isInformative = item.ddi === WORK_STATE_DDI || quantity?.group === 'application';
    return isInformative && !quantities.has(quantity) && quantities.add(quantity);
  });
}

/** Machines that take turns on a task, each with logs of its own, share a column. */
function assignColumns(rankedSeries, isInLog, logIndexes) {
  const columns = [];
  for (const series of rankedSeries) {
    const isConcurrent = (other) =>
      other.isImplement !== series.isImplement ||
      logIndexes.some((index) => isInLog(series, index) && isInLog(other, index));
    const column = columns.find((members) => !members.some(isConcurrent));
    if (column) column.push(series);
    else if (columns.length === 0 || ![WIDTH_DDI, WORK_STATE_DDI].includes(series.ddi))
      columns.push([series]);
  }
  return columns;
}

/** Of several columns of one DDI, the first stands for the machine. */
function createHeading({ ddi, name, unit, standardName, node }, columnIndex, columnCount) {
  const fullName = columnCount > 1 ? `${name} (${node.name})` : name;
  return {
    key: [ddi, unit, fullName, columnIndex].join(),
    name: fullName,
    unit,
    role: 'measurement',
    ...(standardName && { ddi }),
    ...(columnIndex > 0 && { isPartial: true }),
  };
}

/**
 * The `columns` of a task's scanned `logs`, each with its `heading` and, by log index, the slot of
 * `graph` that fills it. Also returns the logged `channels`.
 */
export function planTaskColumns(logs) {
  const channelLists = logs.map(({ loggedChannels }) => loggedChannels.filter(Boolean));
  const loggedChannels = groups(channelLists.flat(), ({ channel }) => channel).map(
    ([channel, items]) => ({
      channel,
      nonZeroCount: sum(items, ({ nonZeroCount }) => nonZeroCount),
      minimum: min(items, ({ minimum }) => minimum),
      maximum: max(items, ({ maximum }) => maximum),
    }),
  );
  const channels = loggedChannels.map(({ channel }) => channel);
  const { graph, series: allSeries } = foldChannels(loggedChannels);
  const emptySlot = graph.addSlot();

  const rootsByLog = channelLists.map(
    (items) => new Set(items.map(({ channel }) => channel.node.root)),
  );
  const isInLog = ({ node }, logIndex) => rootsByLog[logIndex].has(node.root);
  const implementRoots = new Set(
    channels
      .filter(({ ddi }) => ddi === SECTION_STATE_DDI || IMPLEMENT_DDIS.includes(ddi))
      .map(({ node }) => node.root),
  );
  const series = dropIdleSeries(allSeries).map((item) => ({
    ...item,
    isImplement: implementRoots.has(item.node.root),
  }));
  const rankedSeries = sort(
    series,
    ({ isImplement }) => !isImplement,
    ({ nonZeroCount }) => -nonZeroCount,
  );
  // Each manufacturer gives a proprietary DDI its own meaning.
  const getMeaning = ({ ddi, standardName, name, unit }) =>
    standardName ? ddi : [ddi, name, unit].join();
  const seriesByMeaning = group(rankedSeries, getMeaning);
  const logIndexes = [...logs.keys()];
  const columns = [...new Set(series.map(getMeaning))].flatMap((meaning) =>
    assignColumns(seriesByMeaning.get(meaning), isInLog, logIndexes).map((members, index, all) => ({
      heading: createHeading(members[0], index, all.length),
      slotsByLog: logIndexes.map(
        (logIndex) => members.find((member) => isInLog(member, logIndex))?.slot ?? emptySlot,
      ),
    })),
  );
  // Diagnostics past the limit are left out, not refused. Elevation is a metric too.
  const keptColumns = sort(columns, ({ heading }) => !findQuantity(heading)).slice(
    0,
    MAX_IMPORT_METRICS - 1,
  );
  return { graph, columns: columns.filter((column) => keptColumns.includes(column)), channels };
}
