import { BYTES_PER_MEGABYTE, DomainError } from '@barazda/core';
import { Parser } from 'saxen';
import { assertUnpackedSize } from './archive.js';
import { decodeText } from './decodeText.js';

const MAX_XML_BYTES = 100 * BYTES_PER_MEGABYTE;
const MAX_DEPTH = 100;
const CODE_PAGE_PATTERN = /encoding=["'](windows-125[0-8]|iso-8859-[2-9])["']/i;

export function decodeXml(entry) {
  assertUnpackedSize(entry.size, MAX_XML_BYTES);
  const { bytes } = entry;
  const codePage = CODE_PAGE_PATTERN.exec(bytes.toString('latin1', 0, 100))?.[1];
  return decodeText(bytes, codePage).trim();
}

/** Calls `handlers`, named after saxen's events, without building a tree. */
export function scanXml(text, { openTag, closeTag, ...handlers }) {
  const parser = new Parser();
  let depth = 0;
  parser.on('openTag', (tag, getAttributes, decodeEntities) => {
    if (++depth > MAX_DEPTH) {
      throw new DomainError('fileTooComplex', `The XML is nested over ${MAX_DEPTH} levels deep.`);
    }
    openTag(tag, getAttributes, decodeEntities);
  });
  parser.on('closeTag', (tag) => {
    depth--;
    closeTag?.(tag);
  });
  for (const [event, handler] of Object.entries(handlers)) parser.on(event, handler);
  parser.parse(text);
}
