import { computeBounds, mergeBounds } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import FarmOverlay from '../Fields/FarmOverlay';

/** Shows where the valid parcels lie, so that a misplaced file is seen before it is imported. */
export default function ParcelMap({ rows }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const outlines = useMemo(
    () =>
      rows
        .filter((row) => !row.error)
        .map(({ index, name, boundary }) => ({
          id: index,
          name,
          boundary,
          bounds: computeBounds(boundary),
        })),
    [rows],
  );
  if (outlines.length === 0) return null;
  return (
    <View style={styles.frame}>
      <MapView
        label={t('fields.import.mapLabel')}
        initialBounds={mergeBounds(outlines.map((outline) => outline.bounds))}
        renderOverlay={(viewport) => <FarmOverlay fields={outlines} viewport={viewport} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 190, borderRadius: RADII.card, overflow: 'hidden' },
});
