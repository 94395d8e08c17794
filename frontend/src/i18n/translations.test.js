import en from './en';
import hu from './hu';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort();
const describeBundles = (bundles) =>
  bundles
    .flatMap((bundle) => listEntries(bundle))
    .map(([key, text]) => [key, listPlaceholders(text).filter((name) => name !== 'count')]);

test('both languages have the same keys and placeholders', () => {
  expect(Object.fromEntries(describeBundles(hu))).toEqual(Object.fromEntries(describeBundles(en)));
});

test('no key is defined in two files', () => {
  const keys = describeBundles(en).map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
