import { removeAccents } from '../removeAccents.js';
import { getDayKey } from '../time/index.js';

const MAX_PART_LENGTH = 40;

/** Joins `parts` into an ASCII name that is valid on every file system and has no path separator. */
export function createFileName(...parts) {
  return parts
    .map((part) =>
      removeAccents(part)
        .replace(/[^A-Za-z0-9]+/g, '-')
        .slice(0, MAX_PART_LENGTH)
        .replace(/^-|-$/g, ''),
    )
    .filter(Boolean)
    .join('_');
}

export function getPhotoFileName(event, timeZone) {
  return `${createFileName(getDayKey(event.occurredAt, timeZone), event.id)}.jpg`;
}
