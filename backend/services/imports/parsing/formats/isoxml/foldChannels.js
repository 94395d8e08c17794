import { group, groups, max, mean, rollup, sort } from 'd3-array';
import { describeDdi } from './channels.js';
import { WIDTH_DDI, WORK_STATE_DDI, createWidthFolder } from './createWidthFolder.js';
import { groupSideBySide } from './deviceTree.js';
import { addValues, averageValues, createValueGraph, findExtreme } from './valueGraph.js';

// These match names in the data dictionary.
const SETUP_PATTERN = /Condensed|Element Offset|Connector Type|SC Turn|Latency/i;
const SHARED_PATTERN = /Total (Time|Distance)|Working Hours|State|Cultural Practice/i;
const ADDITIVE_PATTERN =
  /Total|Working Width|(Volume|Mass|Count) Content|(Volume|Mass|Count|Area) Per Time/i;
/** A whole boom's figure that is logged this much more rarely than its rows' is a nominal one. */
const MAX_UPDATE_RATIO = 5;

function getOperation({ standardName, isCounter }) {
  if (!standardName) return isCounter ? addValues : averageValues;
  if (SHARED_PATTERN.test(standardName)) return findExtreme;
  return ADDITIVE_PATTERN.test(standardName) ? addValues : averageValues;
}

/** "Row 1 rate" and "Row 2 rate" give the standard's name, or else "Row rate". */
function getCommonName([first, ...others]) {
  if (others.every(({ name }) => name === first.name)) return first.name;
  return first.standardName ?? first.name.replace(/\s*\d+/g, '');
}

function foldMachine(root, channels, graph) {
  const channelsByNode = group(
    channels,
    ({ node }) => node,
    ({ ddi }) => ddi,
  );
  const findChannel = (node, ddi) => channelsByNode.get(node)?.get(ddi)?.[0];
  const usedChannels = channels.filter(({ nonZeroCount }) => nonZeroCount > 0);
  const usedDdisByDepth = rollup(
    usedChannels,
    (items) => new Set(items.map(({ ddi }) => ddi)),
    ({ node }) => node.depth,
  );
  const maxDepthsByDdi = rollup(
    channels,
    (items) => max(items, ({ node }) => node.depth),
    ({ ddi }) => ddi,
  );
  const isInUse = ({ depth }, ddi) => Boolean(usedDdisByDepth.get(depth)?.has(ddi));
  const { foldWidth, getWeightSlot } = createWidthFolder(graph, { findChannel, isInUse });
  const width = foldWidth(root);

  /** `parts` are `[child of node, its series]`. */
  function mergeSeries(node, parts) {
    const series = parts.map(([, item]) => item);
    if (series.length === 1) return series[0];
    const operation = getOperation(series[0]);
    const weightSlots =
      operation === averageValues ? parts.map(([child]) => getWeightSlot(child)) : undefined;
    return {
      ...series[0],
      node,
      name: getCommonName(series),
      nonZeroCount: mean(series, ({ nonZeroCount }) => nonZeroCount),
      slot: graph.addStep(
        operation,
        series.map(({ slot }) => slot),
        weightSlots,
      ),
    };
  }

  /** One series for each product or tool below `node`. A row may itself have several. */
  function foldNode(node, ddi) {
    const own = findChannel(node, ddi);
    if (node.depth === maxDepthsByDdi.get(ddi)) return own ? [own] : [];
    if (own?.nonZeroCount > 0 && getOperation(own) !== averageValues) return [own];
    const partLists = groupSideBySide(node).flatMap((children) => {
      const parts = children.flatMap((child) =>
        foldNode(child, ddi).map((series, index) => [child, series, index]),
      );
      return [...group(parts, ([, , index]) => index).values()];
    });
    const isOwnCurrent = (parts) =>
      mean(parts, ([, { nonZeroCount }]) => nonZeroCount) <= MAX_UPDATE_RATIO * own.nonZeroCount;
    if (own && partLists.every(isOwnCurrent)) return [own];
    // A machine works while any of its tools does.
    const isOneSeries = ddi === WORK_STATE_DDI && partLists.length > 0;
    return (isOneSeries ? [partLists.flat()] : partLists).map((parts) => mergeSeries(node, parts));
  }

  const ddis = new Set(
    channels
      .filter(
        ({ ddi, standardName = '' }) =>
          !SETUP_PATTERN.test(standardName) && !(width && ddi === WIDTH_DDI),
      )
      .map(({ ddi }) => ddi),
  );
  const series = [...ddis].flatMap((ddi) => foldNode(root, ddi));
  if (!width) return series;
  const widthChannels = sort(
    channels.filter(({ ddi }) => ddi === WIDTH_DDI),
    ({ node }) => node.depth,
  );
  const topChannels = widthChannels.filter(
    ({ node }) => node.depth === widthChannels[0].node.depth,
  );
  const description = describeDdi(WIDTH_DDI);
  const name = getCommonName(topChannels.length > 0 ? topChannels : [description]);
  return [...series, { ...description, name, node: root, nonZeroCount: 1, slot: width.slot }];
}

/**
 * Folds what a task's machines log by row, section or boom into series of the whole machine: rates
 * are averaged by working width, and widths, flows and counters are added once. Different products
 * stay apart. `loggedChannels` are `{ channel, nonZeroCount, maximum }`.
 *
 * @returns The value `graph`, and `series`: channel descriptions with their `slot` in it.
 */
export function foldChannels(loggedChannels) {
  const graph = createValueGraph();
  const channels = loggedChannels.map(({ channel, ...statistics }) => ({
    ...channel,
    ...statistics,
    slot: graph.getChannelSlot(channel),
  }));
  const series = groups(channels, ({ node }) => node.root).flatMap(([root, items]) =>
    foldMachine(root, items, graph),
  );
  return { graph, series };
}
