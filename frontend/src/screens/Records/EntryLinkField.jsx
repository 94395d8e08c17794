import { findEntryCellIndex, getCell } from '@barazda/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoicePicker from '../../components/ChoicePicker';
import InputGroup from '../../components/InputGroup';
import GridMap from '../../components/field/GridMap';
import { RADII } from '../../constants/theme';
import { createGpsLink } from '../../hooks/records/entryLinks';

const LINK_ICONS = { field: 'map-outline', cell: 'grid-outline', marker: 'location-outline' };

/** Where an entry applies. entryLinks.js describes `link` and `place`. */
function EntryLinkField({ place: { field, grid, markers }, link, gpsPosition, error, onChange }) {
  const { t } = useTranslation();
  const cellIndex = link.type === 'cell' ? findEntryCellIndex(grid, link.position) : -1;
  const typeOptions = Object.entries(LINK_ICONS)
    .filter(([type]) => type !== 'marker' || markers.length > 0 || link.type === 'marker')
    .map(([value, icon]) => ({ value, icon, label: t(`records.link.types.${value}`) }));
  const markerOptions = markers.map(({ id, name }) => ({ value: id, label: name }));
  const isMarkerDeleted = link.markerName && !markers.some(({ id }) => id === link.markerId);
  if (isMarkerDeleted) markerOptions.push({ value: link.markerId, label: link.markerName });

  function getHint() {
    if (link.type !== 'cell') return undefined;
    if (cellIndex < 0) return t('errors.entryCellRequired');
    const cellName = t('fieldView.cell.title', getCell(grid, cellIndex));
    return link.isFromGps ? t('records.link.currentCell', { cellName }) : cellName;
  }

  function selectType(type) {
    if (type === link.type) return;
    onChange(type === 'cell' && gpsPosition ? createGpsLink(gpsPosition) : { type });
  }

  function selectCell(selectedIndex) {
    if (selectedIndex !== null)
      onChange({ type: 'cell', position: getCell(grid, selectedIndex).centroid });
  }

  return (
    <InputGroup hint={getHint()} error={error}>
      <ChoicePicker
        label={t('records.link.label')}
        options={typeOptions}
        value={link.type}
        onChange={selectType}
      />
      {link.type === 'cell' ? (
        <View style={styles.map}>
          <GridMap
            field={field}
            grid={grid}
            layer={null}
            markers={markers}
            selectedCellIndex={cellIndex}
            onSelectCell={selectCell}
          />
        </View>
      ) : null}
      {link.type === 'marker' ? (
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('records.link.types.marker')}
          options={markerOptions}
          value={link.markerId}
          onChange={(markerId) =>
            markerId !== link.markerId && onChange({ type: 'marker', markerId })
          }
        />
      ) : null}
    </InputGroup>
  );
}

// Memoised, so that typing in the form does not redraw the map.
export default memo(EntryLinkField);

const styles = StyleSheet.create({
  map: { height: 240, overflow: 'hidden', borderRadius: RADII.input },
});
