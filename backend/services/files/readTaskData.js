import { DomainError } from '@barazda/core';
import { decodeXml, scanXml } from './xml.js';

const MAX_ELEMENT_COUNT = 600_000;
const CONTAINER_TAGS = ['ISO11783_TaskData', 'XFC'];

export const listChildren = (element, tag) =>
  element?.children.filter((child) => child.tag === tag) ?? [];

/** Returns `parseElements(entry)`, whose results together stay within the element limit. */
function createElementParser(childTagsByTag) {
  let elementCount = 0;
  return (entry) => {
    const root = { tag: 'root', children: [] };
    let parent = root;
    let skippedDepth = 0;
    scanXml(decodeXml(entry), {
      openTag(tag, getAttributes, decodeEntities) {
        if (CONTAINER_TAGS.includes(tag)) return;
        if (skippedDepth > 0 || (tag !== 'XFR' && !childTagsByTag[parent.tag]?.includes(tag))) {
          skippedDepth++;
          return;
        }
        if (++elementCount > MAX_ELEMENT_COUNT) {
          throw new DomainError(
            'fileTooComplex',
            `The task data has over ${MAX_ELEMENT_COUNT} elements.`,
          );
        }
        const element = { tag, parent, children: [] };
        const attributes = getAttributes();
        for (const name in attributes) {
          if (name.length === 1) element[name] = decodeEntities(attributes[name]).trim();
        }
        parent.children.push(element);
        parent = element;
      },
      closeTag(tag) {
        if (CONTAINER_TAGS.includes(tag)) return;
        if (skippedDepth > 0) skippedDepth--;
        else parent = parent.parent;
      },
      error({ message }) {
        throw new DomainError('invalidIsoxml', `${entry.path} is unreadable: ${message}.`);
      },
    });
    return root.children;
  };
}

/**
 * Reads the ISOXML `unit` with its external files, as `{ children, elementsById, parseFile(name) }`.
 * An element is `{ tag, parent, children }` with its attributes, which ISO 11783-10 names A, B, C…
 * Only the elements that `childTagsByTag` lists, starting from its `root`, are kept.
 */
export function readTaskData({ entry, findSibling }, childTagsByTag) {
  const parseElements = createElementParser(childTagsByTag);
  const parsedNames = new Set();
  /** A file that is referred to twice counts once. */
  function parseFile(name) {
    const file = findSibling(`${name}.xml`);
    if (!(file?.size > 0) || parsedNames.has(file.path)) return [];
    parsedNames.add(file.path);
    return parseElements(file);
  }
  const children = parseElements(entry).flatMap((element) =>
    element.tag === 'XFR' ? parseFile(element.A) : element,
  );
  const elementsById = new Map(
    children
      .flatMap((element) => [element, ...element.children])
      .filter(({ A: id, tag }) => id?.startsWith(tag))
      .map((element) => [element.A, element]),
  );
  return { children, elementsById, parseFile };
}
