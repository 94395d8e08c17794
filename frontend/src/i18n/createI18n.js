import { createInstance } from 'i18next';
import en from './en';
import hu from './hu';

export function createI18n(locale) {
  const i18n = createInstance({
    lng: locale,
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  i18n.init();
  for (const [language, bundles] of Object.entries({ en, hu })) {
    bundles.forEach((bundle) => i18n.addResourceBundle(language, 'translation', bundle, true));
  }
  return i18n;
}
