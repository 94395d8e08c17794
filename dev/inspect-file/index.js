import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DomainError, isValidTimeZone, mappingSchema } from '@barazda/core';
import { parseBoundaryFile } from '../../backend/services/boundaries/parseBoundaryFile.js';
import { parseDataFile } from '../../backend/services/imports/parsing/parseDataFile.js';
import { summarizeDataFile } from '../../backend/services/imports/preview/summarizeDataFile.js';

const USAGE =
  'Usage: npm run --silent inspect-file -- data|boundary FILE [--time-zone ZONE] ' +
  '[--coordinate-system EPSG:NNNN] [--mapping JSON]';
const OPTIONS = {
  'time-zone': { type: 'string', default: 'UTC' },
  'coordinate-system': { type: 'string' },
  mapping: { type: 'string', default: '{}' },
};

async function inspectFile() {
  const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [kind, path] = positionals;
  if (positionals.length !== 2 || !['data', 'boundary'].includes(kind)) throw new Error(USAGE);
  const timeZone = values['time-zone'];
  if (!isValidTimeZone(timeZone)) throw new Error(`--time-zone "${timeZone}" is not a time zone.`);

  // npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  const file = { bytes, fileName: basename(path) };
  const coordinateSystem = values['coordinate-system']?.toUpperCase();
  const mapping = await mappingSchema.validate({ coordinateSystem, ...JSON.parse(values.mapping) });
  if (kind === 'boundary') return parseBoundaryFile({ ...file, coordinateSystem });
  return summarizeDataFile(await parseDataFile({ ...file, timeZone, mapping }), file.fileName);
}

try {
  console.log(JSON.stringify(await inspectFile(), null, 2));
} catch (error) {
  console.error(error instanceof DomainError ? `${error.reason}: ${error.message}` : error.message);
  process.exitCode = 1;
}
