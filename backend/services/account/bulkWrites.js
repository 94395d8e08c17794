import { GrpcStatus } from 'firebase-admin/firestore';
import { getDatabase } from '../../models/database.js';

const listMatches = async (query) => (await query.select().get()).docs.map(({ ref }) => ref);

// A parallel request can delete a document between the query and its update.
function ignoreMissingDocument(error) {
  if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

/** Unlike single writes, a BulkWriter limits its rate and retries a write that lost to a lock. */
async function writeDocuments(references, addWrite) {
  const writer = getDatabase().bulkWriter();
  // close() never rejects; a failure shows only in the promise of its own write.
  await Promise.all([
    ...references.map((reference) => addWrite(writer, reference).catch(ignoreMissingDocument)),
    writer.close(),
  ]);
}

export function deleteDocuments(references) {
  return writeDocuments(references, (writer, reference) => writer.delete(reference));
}

export async function deleteMatches(query) {
  await deleteDocuments(await listMatches(query));
}

export async function updateMatches(query, changes) {
  await writeDocuments(await listMatches(query), (writer, reference) =>
    writer.update(reference, changes),
  );
}
