import { BYTES_PER_MEGABYTE, DomainError } from '@barazda/core';
import { Parser } from 'saxen';
import { assertUnpackedSize, decodeText, findEntry } from '../../../../files/index.js';

const TASK_DATA_PATTERN = /(?<=^|\/)taskdata\.xml$/i;
const MAX_XML_BYTES = 100 * BYTES_PER_MEGABYTE;
const MAX_ELEMENT_COUNT = 500_000;
/** Geometry, which is most of a file, is left out. */
const READ_TAGS = new Set(
  'XFR TSK TLG TIM PTN DLV PAN PFD CTP CVT PDT DVC DET DOR DPD DVP'.split(' '),
);

export const listChildren = (element, tag) =>
  element?.children.filter((child) => child.tag === tag) ?? [];

/** Returns `parseElements(entry)`, whose results together stay within the element limit. */
function createElementParser() {
  let elementCount = 0;
  return (entry) => {
    assertUnpackedSize(entry.size, MAX_XML_BYTES);
    const throwError = ({ message }) => {
      throw new DomainError('invalidIsoxml', `${entry.path} is unreadable: ${message}.`);
    };
    const root = { children: [] };
    let parent = root;
    const parser = new Parser();
    parser.on('openTag', (tag, getAttributes, decodeEntities) => {
      if (!READ_TAGS.has(tag)) return;
      if (++elementCount > MAX_ELEMENT_COUNT)
        throwError({ message: `over ${MAX_ELEMENT_COUNT} elements` });
      const element = { tag, parent, children: [] };
      for (const [name, value] of Object.entries(getAttributes())) {
        if (name.length === 1) element[name] = decodeEntities(value).trim();
      }
      parent.children.push(element);
      parent = element;
    });
    parser.on('closeTag', (tag) => {
      if (READ_TAGS.has(tag)) parent = parent.parent;
    });
    parser.on('error', throwError);
    parser.parse(decodeText(entry.bytes));
    return root.children;
  };
}

function indexElements(elements, elementsById = new Map()) {
  for (const element of elements) {
    for (const item of [element, ...element.children]) {
      if (item.A?.startsWith(item.tag)) elementsById.set(item.A, item);
    }
  }
  return elementsById;
}

/**
 * The tasks of every TASKDATA.XML among `entries`, as `{ element, elementsById, timeLogs }`. An
 * element is `{ tag, parent, children }` with its attributes, which ISO 11783-10 names A, B, C…
 */
export function readTaskData(entries) {
  const parseElements = createElementParser();
  return entries
    .filter(({ path }) => TASK_DATA_PATTERN.test(path))
    .flatMap((entry) => {
      const findFile = (name) =>
        findEntry(entries, entry.path.replace(TASK_DATA_PATTERN, '') + name);
      const parseFile = (name) => {
        const file = findFile(`${name}.xml`);
        return file?.size > 0 ? parseElements(file) : [];
      };
      const children = parseElements(entry).flatMap((element) =>
        element.tag === 'XFR' ? parseFile(element.A) : element,
      );
      const elementsById = indexElements(children);
      return listChildren({ children }, 'TSK').map((element) => ({
        element,
        elementsById,
        timeLogs: listChildren(element, 'TLG')
          .map(({ A: name }) => ({ header: parseFile(name)[0], entry: findFile(`${name}.bin`) }))
          .filter((log) => log.header && log.entry?.size > 0),
      }));
    });
}
