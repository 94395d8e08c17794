import { memoizeByObject } from '@barazda/core';
import { createFormatters } from '../utils/createFormatters';
import { usePreferences } from './usePreferences';

// Shared by all components, because Intl.NumberFormat is slow to construct on Hermes.
const getFormatters = memoizeByObject(createFormatters);

export function useFormatters() {
  return getFormatters(usePreferences());
}
