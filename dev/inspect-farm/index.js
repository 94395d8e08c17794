import { readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { CELL_SIZES_M, DomainError, mappingSchema } from '@barazda/core';
import { parsePrescriptionRequest } from './exportPrescription.js';
import { inspectFarm } from './inspectFarm.js';

const USAGE =
  'Usage: npm run --silent inspect-farm -- FILE... [--boundaries FILE] [--cell-size M] [--date YYYY-MM-DD] [--prescription JSON --output FILE]';
const OPTIONS = {
  boundaries: { type: 'string' },
  'cell-size': { type: 'string' },
  date: { type: 'string' },
  prescription: { type: 'string' },
  output: { type: 'string' },
};

// npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
const resolvePath = (path) => resolve(process.env.INIT_CWD ?? '.', path);

async function readInputFile(path) {
  const absolutePath = resolvePath(path);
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
  if (Boolean(values.prescription) !== Boolean(values.output)) {
    throw new Error('--prescription and --output must be given together.');
  }
  return {
    files: await Promise.all(positionals.map(readInputFile)),
    boundaryFile: values.boundaries && (await readInputFile(values.boundaries)),
    cellSizeM,
    dayKey: values.date,
    prescription: values.prescription && parsePrescriptionRequest(values.prescription),
    outputPath: values.output,
  };
}

try {
  const { outputPath, ...options } = await readArguments();
  const { exportBytes, ...report } = await inspectFarm(options);
  if (exportBytes) await writeFile(resolvePath(outputPath), exportBytes);
  console.log(JSON.stringify(report));
} catch (error) {
  console.error(error instanceof DomainError ? `${error.reason}: ${error.message}` : error.message);
  process.exitCode = 1;
}
