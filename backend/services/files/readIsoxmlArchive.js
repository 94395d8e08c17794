import { DomainError } from '@barazda/core';
import { packArchive } from './archive.js';

export function isIsoxmlArchive(entries) {
  return entries.some(({ path }) => /(^|\/)taskdata\.xml$/i.test(path));
}

/** Parses the entries of `unpackArchive` and returns the isoxml library's `ISOXMLManager`. */
export async function readIsoxmlArchive(entries) {
  const { ISOXMLManager } = await import('isoxml');
  const manager = new ISOXMLManager();
  try {
    await manager.parseISOXMLFile(packArchive(entries), 'application/zip');
  } catch (error) {
    throw new DomainError('invalidIsoxml', `The ISOXML task data is unreadable: ${error.message}.`);
  }
  return manager;
}
