import { createFormatters } from '../utils/createFormatters';
import { usePreferences } from './usePreferences';

// Shared by all components, because Intl.NumberFormat is slow to construct on Hermes.
const formattersByPreferences = new WeakMap();

function getFormatters(preferences) {
  if (!formattersByPreferences.has(preferences)) {
    formattersByPreferences.set(preferences, createFormatters(preferences));
  }
  return formattersByPreferences.get(preferences);
}

export function useFormatters() {
  return getFormatters(usePreferences());
}
