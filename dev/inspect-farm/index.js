import { readFile } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { CELL_SIZES_M, DomainError, mappingSchema } from '@barazda/core';
import { inspectFarm } from './inspectFarm.js';

const USAGE =
  'Usage: npm run --silent inspect-farm -- FILE... [--boundaries FILE] [--cell-size M] [--date YYYY-MM-DD]';
const OPTIONS = {
  boundaries: { type: 'string' },
  'cell-size': { type: 'string' },
  date: { type: 'string' },
};

async function readInputFile(path) {
  // npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', path);
  const fileName = basename(path);
  return {
    bytes: await readFile(absolutePath),
    fileName,
    path: `${basename(dirname(absolutePath))}/${fileName}`,
  };
}

async function readArguments() {
  const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length === 0) throw new Error(USAGE);
  const cellSizeM = values['cell-size'] && Number(values['cell-size']);
  if (cellSizeM !== undefined && !CELL_SIZES_M.includes(cellSizeM)) {
    throw new Error(`--cell-size must be one of ${CELL_SIZES_M.join(', ')}.`);
  }
  if (values.date !== undefined && !mappingSchema.isValidSync({ fixedDayKey: values.date })) {
    throw new Error(`--date "${values.date}" is not a day in the form YYYY-MM-DD.`);
  }
  return {
    files: await Promise.all(positionals.map(readInputFile)),
    boundaryFile: values.boundaries && (await readInputFile(values.boundaries)),
    cellSizeM,
    dayKey: values.date,
  };
}

try {
  console.log(JSON.stringify(await inspectFarm(await readArguments())));
} catch (error) {
  console.error(error instanceof DomainError ? `${error.reason}: ${error.message}` : error.message);
  process.exitCode = 1;
}
