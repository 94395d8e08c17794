import { buildMetricCatalog, createMemoryImports, writeReadingFiles } from '@barazda/core';

/** Exports the argument of `createMemoryImports` as `[{ name, bytes }]`. */
export async function exportReadingFiles(importedFiles, { format = 'csv', timeZone = 'UTC' } = {}) {
  const { imports, loadChunk } = createMemoryImports(importedFiles, timeZone);
  const files = [];
  await writeReadingFiles({
    catalog: buildMetricCatalog(imports, timeZone),
    loadChunk,
    timeZone,
    format,
    addFile: (name, content) =>
      files.push({
        name,
        bytes: Buffer.concat(Array.from(content, (piece) => Buffer.from(piece))),
      }),
  });
  return files;
}
