/**
 * Keeps the result of `compute(object, ...args)` for as long as `object` lives. If the result also
 * depends on `args`, `getKey(...args)` tells when it is outdated.
 */
export function memoizeByObject(compute, getKey) {
  const entries = new WeakMap();
  return (object, ...args) => {
    const key = getKey?.(...args);
    let entry = entries.get(object);
    if (!entry || entry.key !== key) {
      entry = { key, value: compute(object, ...args) };
      entries.set(object, entry);
    }
    return entry.value;
  };
}
