function convertValue(value) {
  if (value === null || typeof value !== 'object') return value;
  // Firestore and Firestore Lite each have their own Timestamp class.
  if (typeof value.toMillis === 'function') return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertValue);
  const converted = {};
  for (const key of Object.keys(value)) converted[key] = convertValue(value[key]);
  return converted;
}

/** A document snapshot as plain JSON: its data and `id`, with Timestamps as epoch milliseconds. */
export function convertSnapshot(documentSnapshot) {
  return {
    ...convertValue(documentSnapshot.data({ serverTimestamps: 'estimate' })),
    id: documentSnapshot.id,
  };
}
