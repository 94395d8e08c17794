import { buildMetricCatalog, createMemoryImports } from '../datasets/index.js';
import { buildGrid } from '../grid/index.js';
import { applySeasonBushelWeights } from '../operations/index.js';
import { createLayerContext } from './registry.js';
import { computeReadingSummary } from './summaries/summarizeReadings.js';

/** Reduces the rows of each version once, as the server does with its stored cell values. */
function createSummaryLoader() {
  const summariesByVersion = new Map();
  return async (context, choice) => {
    if (!summariesByVersion.has(choice.version))
      summariesByVersion.set(choice.version, await computeReadingSummary(context, choice));
    return summariesByVersion.get(choice.version);
  };
}

/** A layer context without storage, over `files` of `{ kind, datasets }`, oldest first. */
export function createMemoryLayerContext({ field, files, sensorDevices, ...properties }) {
  const { imports, loadChunk } = createMemoryImports(
    files.map((file, index) => ({ id: `import${index}`, ...file })),
    field.timeZone,
  );
  return createLayerContext({
    field,
    grid: buildGrid(field.boundary, field.cellSizeM),
    catalog: buildMetricCatalog(
      applySeasonBushelWeights(imports, field),
      field.timeZone,
      sensorDevices,
    ),
    loadChunk,
    loadSummary: createSummaryLoader(),
    ...properties,
  });
}
