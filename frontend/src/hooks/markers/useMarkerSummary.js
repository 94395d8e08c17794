import { computeAreaHa } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

/** Returns `formatSummary(marker)`: its area, or "Point", and its author. */
export function useMarkerSummary() {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  return function formatSummary({ kind, geometry, createdByName }) {
    const shape =
      kind === 'polygon' ? formatArea(computeAreaHa(geometry)) : t('markers.kinds.point');
    return [shape, createdByName].filter(Boolean).join(' · ');
  };
}
