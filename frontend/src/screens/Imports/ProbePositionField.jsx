import { computeInteriorPoint, findFieldCellIndex, getCell } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoicePicker from '../../components/ChoicePicker';
import GridMap from '../../components/field/GridMap';
import { RADII } from '../../constants/theme';
import { useMarkers } from '../../hooks/markers/useMarkers';

const WHOLE_FIELD = 'wholeField';
const CELL = 'cell';

/** Places readings at a marker or in a cell. `position` is undefined until that cell is tapped. */
export default function ProbePositionField({ field, grid, position, hasFilePosition, onChange }) {
  const { t } = useTranslation();
  const { markers } = useMarkers(field.id);

  const markerOptions = (markers ?? []).map(({ id, name, geometry }) => ({
    value: id,
    label: name,
    icon: 'location-outline',
    position: computeInteriorPoint(geometry),
  }));
  const options = [
    {
      value: WHOLE_FIELD,
      label: t(hasFilePosition ? 'mapping.probe.filePosition' : 'mapping.probe.wholeField'),
      icon: 'map-outline',
      position: null,
    },
    { value: CELL, label: t('mapping.probe.cell'), icon: 'grid-outline' },
    ...markerOptions,
  ];
  const placedOption = options.find((option) => String(option.position) === String(position));
  const value = placedOption?.value ?? CELL;

  return (
    <>
      <ChoicePicker
        label={t('mapping.probe.title')}
        hint={value === CELL ? t('mapping.probe.cellHint') : undefined}
        options={options}
        value={value}
        onChange={(selected) =>
          selected !== value &&
          onChange(options.find((option) => option.value === selected).position)
        }
      />
      {value === CELL ? (
        <View testID="probe-map" style={styles.map}>
          <GridMap
            field={field}
            grid={grid}
            layer={null}
            markers={markers}
            selectedCellIndex={position && findFieldCellIndex(grid, ...position)}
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
