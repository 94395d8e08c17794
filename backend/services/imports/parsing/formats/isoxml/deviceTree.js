import { group } from 'd3-array';
import { listChildren } from '../../../../files/index.js';
import { getSearchKey } from '../../cells/text.js';

/** ISO 11783-10 DeviceElementType. */
const [FUNCTION_TYPE, SECTION_TYPE, UNIT_TYPE] = ['2', '4', '5'];
const MAX_DEPTH = 10;
/** More numbered bins or functions than this are rows, not products. */
const MAX_PRODUCT_COUNT = 6;
const SIDE_PATTERN =
  /\b(left|right|cent(er|re)|middle|link[es]|recht[es]|mitte|gauche|droite?|bal|jobb|[lr]h?)\b/g;

export const isSection = ({ type }) => type === SECTION_TYPE;

function buildNodes(device) {
  const objectsById = new Map(
    device.children.filter(({ tag }) => tag !== 'DET').map((object) => [object.A, object]),
  );
  const elements = listChildren(device, 'DET');
  const elementsByObjectId = new Map(elements.map((element) => [element.B, element]));
  const nodes = new Map(
    elements.map((element) => {
      const objects = element.children.map(({ A: id }) => objectsById.get(id)).filter(Boolean);
      const name = [device.B, element.D].filter(Boolean).join(' - ') || element.A;
      return [
        element,
        {
          device,
          type: element.C,
          designator: element.D,
          name,
          number: Number(element.E),
          objects,
          objectsById,
          children: [],
        },
      ];
    }),
  );
  for (const [element, node] of nodes) {
    const path = [element];
    while (path.length <= MAX_DEPTH && elementsByObjectId.has(path[0].F)) {
      const parent = elementsByObjectId.get(path[0].F);
      if (parent === path[0]) break;
      path.unshift(parent);
    }
    // An element in a cycle stands alone.
    if (path.length > MAX_DEPTH) path.splice(0, MAX_DEPTH);
    Object.assign(node, { root: nodes.get(path[0]), depth: path.length - 1 });
    nodes.get(path.at(-2))?.children.push(node);
  }
  return nodes;
}

const nodesByDevice = new WeakMap();

/**
 * A DET element as a node of its device's tree, with the DPD and DPT `objects` that it refers to. An
 * `elementId` that the file does not define becomes a machine of its own.
 */
export function getNode(elementId, elementsById) {
  if (elementsById.get(elementId)?.tag !== 'DET') {
    const element = { tag: 'DET', A: elementId, B: '1', children: [] };
    element.parent = { children: [element] };
    elementsById.set(elementId, element);
  }
  const element = elementsById.get(elementId);
  if (!nodesByDevice.has(element.parent))
    nodesByDevice.set(element.parent, buildNodes(element.parent));
  return nodesByDevice.get(element.parent).get(element);
}

export function findObject({ objects }, tag, ddi) {
  return objects.find((object) => object.tag === tag && parseInt(object.B, 16) === ddi);
}

/**
 * Groups a node's children. Those of one group (sections, rows, a boom's halves) work side by side;
 * different groups (a seed and a fertiliser boom, discs and a roller) work the same ground.
 */
export function groupSideBySide(parent) {
  const childrenByType = group(parent.children, ({ type }) => type);
  const getGroupKey = ({ type, designator = '' }, index) => {
    const isSubBoom = type === FUNCTION_TYPE && parent.type === FUNCTION_TYPE;
    if (isSubBoom || type === SECTION_TYPE || type === UNIT_TYPE) return type;
    const words = getSearchKey(designator);
    const isRow = childrenByType.get(type).length > MAX_PRODUCT_COUNT;
    const commonWords = (isRow ? words.replace(/\d+/g, '') : words).replace(SIDE_PATTERN, '');
    return commonWords === words ? index : `${type} ${commonWords}`;
  };
  return (parent.groups ??= [...group(parent.children, getGroupKey).values()]);
}
