import { greatest, sort, sum } from 'd3-array';
import { findObject, groupSideBySide, isSection } from './deviceTree.js';
import { addValues, findExtreme, gateValue, readStateBits } from './valueGraph.js';

export const WIDTH_DDI = 67;
export const WORK_STATE_DDI = 141;
/** A section may state only its maximum or default width. */
const SECTION_WIDTH_DDIS = [WIDTH_DDI, 70, 68];
const FIRST_CONDENSED_STATE_DDI = 161;
const SECTIONS_PER_STATE = 16;
const MILLIMETRES_PER_METRE = 1000;
/** Parts that add up to less of their parent's width than this are not all of its parts. */
const MIN_COVERED_SHARE = 0.95;

const listSections = (node) => (isSection(node) ? [node] : node.children.flatMap(listSections));

/**
 * Adds the working widths of a machine's nodes to `graph`. `findChannel(node, ddi)` returns a logged
 * `{ slot, minimum, maximum }`, and `isInUse(node, ddi)` says whether the node or one at its
 * depth ever logs that DDI as other than zero.
 */
export function createWidthFolder(graph, { findChannel, isInUse }) {
  const stateSlotsBySection = new Map();
  const widthsByNode = new Map();
  const weightSlotsByNode = new Map();

  /** A boom reports all the sections below it, in the order of their element numbers. */
  function assignSectionStates(node) {
    if (!findChannel(node, FIRST_CONDENSED_STATE_DDI) || !isInUse(node, FIRST_CONDENSED_STATE_DDI))
      return;
    sort(listSections(node), ({ number }) => number).forEach((section, index) => {
      const states = findChannel(
        node,
        FIRST_CONDENSED_STATE_DDI + Math.floor(index / SECTIONS_PER_STATE),
      );
      const shift = 2 * (index % SECTIONS_PER_STATE);
      if (states)
        stateSlotsBySection.set(section, graph.addStep(readStateBits, [states.slot], shift));
    });
  }

  function findOwnWidth(node) {
    for (const ddi of isSection(node) ? SECTION_WIDTH_DDIS : [WIDTH_DDI]) {
      const channel = findChannel(node, ddi);
      if (channel && isInUse(node, ddi)) return channel;
      const maximum = findObject(node, 'DPT', ddi)?.C / MILLIMETRES_PER_METRE;
      if (maximum > 0) return { slot: graph.addSlot(maximum), maximum };
    }
    return undefined;
  }

  /** The slot of a part's width, or of 1 if it has none, which is zero while the part is off. */
  function getWeightSlot(node) {
    if (!weightSlotsByNode.has(node)) {
      const widthSlot = widthsByNode.get(node)?.slot ?? graph.addSlot(1);
      const ownState = isInUse(node, WORK_STATE_DDI) && findChannel(node, WORK_STATE_DDI);
      const stateSlot = ownState ? ownState.slot : stateSlotsBySection.get(node);
      weightSlotsByNode.set(
        node,
        stateSlot === undefined ? widthSlot : graph.addStep(gateValue, [widthSlot, stateSlot]),
      );
    }
    return weightSlotsByNode.get(node);
  }

  function foldChildren(node) {
    const groups = groupSideBySide(node)
      .map((parts) => parts.filter(foldWidth))
      .filter((parts) => parts.length > 0);
    // Only sections are switched off; the bins and row units beside them state their full width.
    const sections = groups.find(([part]) => isSection(part));
    const widths = (sections ? [sections] : groups).map((parts) =>
      groups.length === 1 && parts.length === 1 && !sections
        ? widthsByNode.get(parts[0])
        : {
            slot: graph.addStep(addValues, parts.map(getWeightSlot)),
            maximum: sum(parts, (part) => widthsByNode.get(part).maximum),
          },
    );
    if (widths.length < 2) return widths[0];
    const slot = graph.addStep(
      findExtreme,
      widths.map((width) => width.slot),
    );
    return { ...greatest(widths, ({ maximum }) => maximum), slot };
  }

  /** A boom whose width never varies logs its full width, whichever sections are on. */
  function foldWidth(node) {
    assignSectionStates(node);
    const [own, parts] = [findOwnWidth(node), foldChildren(node)];
    const width =
      own && !(own.minimum < own.maximum) && parts?.maximum >= MIN_COVERED_SHARE * own.maximum
        ? { maximum: own.maximum, slot: graph.addStep(findExtreme, [own.slot, parts.slot], -1) }
        : (own ?? parts);
    widthsByNode.set(node, width);
    return width;
  }

  return { foldWidth, getWeightSlot };
}
