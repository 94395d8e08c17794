import { computeBounds, mergeBounds } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useFields } from '../../hooks/fields/useFields';
import { useServices } from '../../hooks/useServices';
import FarmOverlay from '../Fields/FarmOverlay';
import OtherFieldsOverlay from './OtherFieldsOverlay';

/** The valid parcels among the user's fields, so that a misplaced file is seen before the import. */
export default function ParcelMap({ rows }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { fields } = useFields();
  const outlines = useMemo(
    () =>
      rows
        .filter((row) => !row.error)
        .map(({ index, name, boundary, status, overlappedField }) => ({
          id: index,
          // Where a field lies already, the map shows the field's name.
          name: status === 'existing' || overlappedField ? '' : name,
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
        renderOverlay={(viewport) => (
          <>
            <FarmOverlay fields={outlines} viewport={viewport} />
            <OtherFieldsOverlay fields={fields} viewport={viewport} />
          </>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 190, borderRadius: RADII.card, overflow: 'hidden' },
});
