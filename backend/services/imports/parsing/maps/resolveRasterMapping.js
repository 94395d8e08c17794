import { DomainError, getDayKey, getQuantity, isGeographicPosition } from '@barazda/core';
import { sort } from 'd3-array';
import { listCandidateSystems } from '../../../geodata/index.js';
import { findRoleIndex } from '../mapping/columnValues.js';
import { detectBushelWeight, listUnitQuestions } from '../mapping/unitQuestions.js';
import { findRasterDates } from './rasterDates.js';
import { listReflectanceOffsets } from './reflectance.js';

/** A yield map can be of silage, beet or cane, so values up to this are likeliest in t/ha. */
const MAX_TONNES_PER_HA = 150;

const listCandidates = (values) => values.map((value) => ({ value }));

/** Adds a question for each unit that is open, and gives its column the likeliest one. */
function resolveUnits(table, proposedColumns, questions) {
  const columns = [...proposedColumns];
  for (const question of listUnitQuestions(table, columns)) {
    const { columnIndex, isAnswered } = question;
    const isTonnage = ({ value, result }) =>
      value === getQuantity('yield').unit &&
      columns[columnIndex].quantityId === 'yield' &&
      result <= MAX_TONNES_PER_HA;
    const candidates = sort(question.candidates, (candidate) => !isTonnage(candidate));
    questions.push({ ...question, candidates });
    if (!isAnswered) columns[columnIndex] = { ...columns[columnIndex], unit: candidates[0].value };
  }
  return columns;
}

/**
 * `resolveMapping` for a raster, whose columns are its bands. Also resolves to the
 * `reflectanceOffset`, which is in the mapping only if it is the user's to choose.
 */
export async function resolveRasterMapping({ raster, table, samples, proposal, ...context }) {
  const { requested, saved, path, timeZone, referencePosition, defaultDayKey, productXml } =
    context;
  const questions = [];
  function askQuestion(reason, key, { candidates, example = null }, knownAnswer) {
    const answer = requested[key] ?? knownAnswer ?? null;
    questions.push({ reason, key, example, candidates, isAnswered: answer !== null });
    return answer ?? candidates[0]?.value;
  }

  if (proposal.isGuess) askQuestion('unnamedBands', 'columns', { candidates: [] }, saved?.columns);
  const chosenColumns = requested.columns ?? saved?.columns ?? proposal.columns;
  if (chosenColumns.length !== raster.bands.length) {
    const message = `The mapping has ${chosenColumns.length} columns for ${raster.bands.length} bands.`;
    throw new DomainError('invalidMapping', message);
  }
  const columns = resolveUnits(table, chosenColumns, questions);
  const mapping = { tableName: table.name, columns, metrics: [], timeZone, fixedPosition: null };

  const bushelWeight = detectBushelWeight(table, columns);
  if (bushelWeight.candidates.length > 0)
    mapping.bushelWeightLb = askQuestion('bushelWeightLb', 'bushelWeightLb', bushelWeight);

  const { statedDayKey, likelyDayKey } = findRasterDates(raster, path);
  const dayKeys = listCandidates([statedDayKey ?? likelyDayKey ?? getDayKey(Date.now(), timeZone)]);
  // The bands of a stack have their own days.
  mapping.fixedDayKey =
    raster.bands[0].dayKey ??
    askQuestion(
      'missingDate',
      'fixedDayKey',
      { candidates: dayKeys },
      statedDayKey ?? defaultDayKey,
    );

  const point = raster.toPoint([0, 0]);
  if (!raster.declaration && !isGeographicPosition(point)) {
    const candidates = await listCandidateSystems(point, referencePosition);
    const detection = { candidates, example: point.map(Math.round).join('; ') };
    mapping.coordinateSystem = askQuestion('coordinateSystem', 'coordinateSystem', detection);
  }

  const redIndex = findRoleIndex(columns, 'red');
  const offsets =
    redIndex < 0
      ? []
      : listReflectanceOffsets({
          redBand: raster.bands[redIndex],
          redSample: samples[redIndex],
          metadata: raster.metadata,
          dayKey: mapping.fixedDayKey,
          productXml,
          path,
        });
  if (offsets.length > 1) {
    const detection = { candidates: listCandidates(offsets) };
    // Scenes from one provider share an answer, except that an old scene never has the offset.
    const knownAnswer = saved?.reflectanceOffset && offsets[0];
    mapping.reflectanceOffset = askQuestion(
      'reflectanceOffset',
      'reflectanceOffset',
      detection,
      knownAnswer,
    );
  }
  return {
    mapping,
    questions,
    ambiguities: questions.filter(({ isAnswered }) => !isAnswered),
    reflectanceOffset: mapping.reflectanceOffset ?? offsets[0],
  };
}
