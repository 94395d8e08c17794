import { listYearSeasons } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { RADII } from '../../constants/theme';
import { useFields } from '../../hooks/fields/useFields';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { assignCropColors } from '../../utils/assignCropColors';
import FarmMap from './FarmMap';
import FieldCard from './FieldCard';
import FieldList from './FieldList';
import FieldsToolbar from './FieldsToolbar';

/**
 * The matches of `search` as a list and a map: side by side on a wide screen, otherwise one at a
 * time. With `isChecked(field)`, the fields are checkboxes, and one tap on the map presses one.
 */
export default function FarmBrowser({ search, header, mapControls, isChecked, onPressField }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const { fields } = useFields();
  const [isMapSelected, setIsMapSelected] = useState(false);
  const { harvestYear, position } = search;
  const cropColors = useMemo(
    () => assignCropColors(fields.map((field) => listYearSeasons(field, harvestYear)[0]?.cropKey)),
    [fields, harvestYear],
  );
  const getColor = (field) => cropColors.get(listYearSeasons(field, harvestYear)[0]?.cropKey);

  const renderCard = (field, style) => (
    <FieldCard
      field={field}
      harvestYear={harvestYear}
      cropColor={getColor(field)}
      position={position}
      isChecked={isChecked?.(field)}
      onPress={onPressField}
      style={style}
    />
  );
  const map = (
    <FarmMap
      search={search}
      cropColors={cropColors}
      getColor={getColor}
      controls={isWideLayout ? null : mapControls}
      renderCard={renderCard}
      onPressField={isChecked && onPressField}
    />
  );

  return (
    <View style={styles.columns}>
      <View style={isWideLayout ? styles.sidebar : styles.column}>
        <FieldsToolbar search={search}>
          {isWideLayout ? null : (
            <Button
              isCompact
              variant="secondary"
              icon={isMapSelected ? 'list' : 'map-outline'}
              label={isMapSelected ? t('fields.map.showList') : t('fields.map.showMap')}
              onPress={() => setIsMapSelected(!isMapSelected)}
              style={styles.toggle}
            />
          )}
        </FieldsToolbar>
        {isMapSelected && !isWideLayout ? (
          map
        ) : (
          <FieldList search={search} header={header} renderCard={renderCard} />
        )}
      </View>
      {isWideLayout ? map : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidebar: { width: 420 },
  toggle: { borderRadius: RADII.pill },
});
