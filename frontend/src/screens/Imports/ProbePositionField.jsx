import { computeCentroid, findCellIndex, getCell } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoicePicker from '../../components/ChoicePicker';
import GridMap from '../../components/field/GridMap';
import { RADII } from '../../constants/theme';
import { useMarkers } from '../../hooks/markers/useMarkers';

const WHOLE_FIELD = 'wholeField';
const CELL = 'cell';

/** Places the readings that have no coordinates at a marker or in a cell. */
export default function ProbePositionField({ field, grid, position, onChange }) {
  const { t } = useTranslation();
  const { markers } = useMarkers(field.id);
  const [isChoosingCell, setIsChoosingCell] = useState(false);

  const markerOptions = (markers ?? []).map(({ id, name, geometry }) => ({
    value: id,
    label: name,
    icon: 'location-outline',
    position: computeCentroid(geometry),
  }));
  const options = [
    {
      value: WHOLE_FIELD,
      label: t('mapping.probe.wholeField'),
      icon: 'map-outline',
      position: null,
    },
    { value: CELL, label: t('mapping.probe.cell'), icon: 'grid-outline' },
    ...markerOptions,
  ];
  const placedOption = options.find((option) => String(option.position) === String(position));
  const value = isChoosingCell || !placedOption ? CELL : placedOption.value;

  function selectOption(selectedValue) {
    setIsChoosingCell(selectedValue === CELL);
    if (selectedValue !== CELL)
      onChange(options.find((option) => option.value === selectedValue).position);
  }

  return (
    <>
      <ChoicePicker
        label={t('mapping.probe.title')}
        hint={t(value === CELL ? 'mapping.probe.cellHint' : 'mapping.probe.hint')}
        options={options}
        value={value}
        onChange={selectOption}
      />
      {value === CELL ? (
        <View testID="probe-map" style={styles.map}>
          <GridMap
            field={field}
            grid={grid}
            layer={null}
            markers={markers}
            selectedCellIndex={position && findCellIndex(grid, ...position)}
            onSelectCell={(cellIndex) =>
              cellIndex !== null && onChange(getCell(grid, cellIndex).centroid)
            }
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, borderRadius: RADII.input, overflow: 'hidden' },
});
