import { getDatabase } from '../../models/database.js';

async function writeMatches(query, addWrite) {
  const { docs } = await query.select().get();
  const writer = getDatabase().bulkWriter();
  // close() never rejects; a failure shows only in the promise of its own write.
  await Promise.all([...docs.map(({ ref }) => addWrite(writer, ref)), writer.close()]);
}

export function deleteMatches(query) {
  return writeMatches(query, (writer, reference) => writer.delete(reference));
}

export function updateMatches(query, changes) {
  return writeMatches(query, (writer, reference) => writer.update(reference, changes));
}
