import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { ROOT_DIRECTORY } from '../../../dev/stack/config.js';

/** Returns the app's `t` function for `locale`, for tests that run in both languages. */
export function createTranslator(locale) {
  const directory = path.join(ROOT_DIRECTORY, 'frontend/src/i18n', locale);
  const i18n = createInstance({ lng: locale, resources: {}, initAsync: false });
  i18n.init();
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    const bundle = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
    i18n.addResourceBundle(locale, 'translation', bundle, true);
  }
  return i18n.t;
}
