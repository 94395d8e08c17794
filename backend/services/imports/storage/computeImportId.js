import { createHash } from 'node:crypto';

/** Sorts keys and drops nulls, which the callable protocol sends in place of undefined. */
function canonicalizeValue(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  const keys = Object.keys(value).sort();
  return Object.fromEntries(keys.map((key) => [key, value[key] ?? undefined]));
}

/** The same file, interpreted the same way on the same field, always gets the same id. */
export function computeImportId({ fieldId, kind, bytes, mapping }) {
  const digest = createHash('sha256')
    .update(JSON.stringify([fieldId, kind, mapping], canonicalizeValue))
    .update(bytes)
    .digest('hex');
  return `import_${digest.slice(0, 32)}`;
}
