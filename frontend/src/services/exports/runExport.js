import { createExportWriter } from '@barazda/core';
import { EXPORT_WRITERS } from './exportWriters';

/** Builds and shares an export. Resolves to the names of its files: none if it has no data. */
export async function runExport(session, { exportType, baseName, ...request }) {
  const writer = createExportWriter({ baseName, emitFile: session.services.files.shareFile });
  await EXPORT_WRITERS[exportType]({ ...request, session, writer });
  return writer.finishExport();
}
