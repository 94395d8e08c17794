import { doesGeometryTouchCell } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import { isReadingSource } from '../../hooks/fieldView/useLayerState';
import CellReadingsSection from '../Analysis/CellReadingsSection';
import CellEntriesSection from '../Records/CellEntriesSection';
import CellWeatherSection from '../Weather/CellWeatherSection';

export default function CellDetail({ source, markers, onWalkTo, ...sectionProps }) {
  const { t } = useTranslation();
  const { grid, cellIndex } = sectionProps;
  const cellMarkers = markers.filter(({ geometry }) =>
    doesGeometryTouchCell(grid, cellIndex, geometry),
  );
  return (
    <View testID="cell-detail" style={styles.detail}>
      {cellMarkers.map(({ id, name, note, syncStatus }) => (
        <ListRow
          key={id}
          icon="location"
          tone="warning"
          title={name}
          subtitle={note}
          trailing={
            <>
              <SyncBadge syncStatus={syncStatus} />
              <IconButton
                icon="walk"
                variant="tinted"
                label={t('fieldView.cell.walkToMarker', { name })}
                onPress={() => onWalkTo({ id })}
              />
            </>
          }
        />
      ))}
      {isReadingSource(source) ? <CellReadingsSection {...sectionProps} /> : null}
      {source === 'weather' ? <CellWeatherSection {...sectionProps} /> : null}
      <CellEntriesSection {...sectionProps} />
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: SPACING.medium } });
