import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

/** Returns `formatLayerValue(layer, cellIndex)`: a number with its unit, a category, or "No data". */
export function useFormatLayerValue() {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  return ({ values, unit, categories }, cellIndex) => {
    const value = values[cellIndex];
    return Number.isFinite(value)
      ? (categories?.[value] ?? formatValue(value, unit))
      : t('common.noData');
  };
}
