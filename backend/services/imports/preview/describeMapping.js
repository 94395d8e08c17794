import { formatExample } from '../parsing/rows/readPartRows.js';

const EXAMPLE_COUNT = 3;

/** What the mapping editor needs, whether or not the mapping yields readings. */
export function describeMapping(file) {
  const { table, mapping, questions, ambiguities, isMappingSaved, sampleJoin = null } = file;
  return {
    sampleJoin,
    mapping,
    ambiguities,
    isMappingSaved,
    questions,
    isMap: table.parts.every(({ readShapes }) => readShapes),
    isRaster: table.parts.length === 0,
    isOrthophoto: Boolean(file.isOrthophoto),
    columns: table.columns.map(({ label, sampleCells }) => ({
      label,
      examples: [...new Set(sampleCells)].slice(0, EXAMPLE_COUNT).map(formatExample),
    })),
  };
}
