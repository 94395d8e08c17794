import { DomainError, createExportWriter } from '@barazda/core';
import { createExportReader } from './createExportReader';
import { createExportTask } from './createExportTask';
import { EXPORT_WRITERS } from './exportWriters';

/** The rest of the progress bar stands for the files that cover all fields, which come last. */
const FIELD_PROGRESS_PERCENT = 95;

/**
 * Streams an export into a file and shares it. Resolves to the file's name, or to null if there is
 * no data. If it rejects, which it does with `exportCancelled` when `signal` aborts, no file remains.
 */
export async function runExport(session, { exportType, baseName, signal, onProgress, ...request }) {
  const task = createExportTask(session, signal);
  const file = session.services.files.createOutputFile();
  async function writeBytes(bytes) {
    try {
      await file.append(bytes);
    } catch (error) {
      throw new DomainError('exportNotWritten', `Cannot write the export: ${error.message}`);
    }
  }
  const writer = createExportWriter({ writeBytes, yieldControl: task.yieldControl });
  try {
    await EXPORT_WRITERS[exportType]({
      ...request,
      session,
      task,
      writer,
      reader: createExportReader(session, task),
      onProgress: (fraction) => onProgress(Math.floor(fraction * FIELD_PROGRESS_PERCENT) / 100),
    });
    const fileType = await writer.finishExport();
    if (!fileType) return null;
    await task.yieldControl();
    onProgress(1);
    const name = `${baseName}.${fileType.extension}`;
    await file.share({ name, mimeType: fileType.mimeType });
    return name;
  } finally {
    task.endTask();
    file.dispose();
  }
}
