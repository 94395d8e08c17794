import { computeCentroid, doesGeometryTouchCell } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import { isReadingSource } from '../../hooks/fieldView/useLayerState';
import CellReadingsSection from '../Analysis/CellReadingsSection';
import CellEntriesSection from '../Log/CellEntriesSection';
import CellWeatherSection from '../Weather/CellWeatherSection';

export default function CellDetail({ cell, title, source, markers, onWalkTo, ...sectionProps }) {
  const { t } = useTranslation();
  const { grid, cellIndex, onNavigate } = sectionProps;
  const walkTo = (name, geometry) =>
    onWalkTo({ name, geometry, position: computeCentroid(geometry) });
  return (
    <View testID="cell-detail" style={styles.detail}>
      {markers
        .filter(({ geometry }) => doesGeometryTouchCell(grid, cellIndex, geometry))
        .map(({ id, name, note, geometry, syncStatus }) => (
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
                  onPress={() => walkTo(name, geometry)}
                />
              </>
            }
          />
        ))}
      {isReadingSource(source) ? <CellReadingsSection {...sectionProps} /> : null}
      {source === 'weather' ? <CellWeatherSection {...sectionProps} /> : null}
      <CellEntriesSection {...sectionProps} />
      <View style={styles.actions}>
        <Button
          label={t('fieldView.cell.addEntry')}
          icon="add"
          isCompact
          onPress={() => onNavigate('EntryEditor', { cellIndex })}
          style={styles.action}
        />
        <Button
          label={t('fieldView.cell.walkTo')}
          icon="walk"
          variant="secondary"
          isCompact
          onPress={() => walkTo(title, cell.polygon)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: SPACING.medium },
  actions: { flexDirection: 'row', gap: SPACING.small },
  action: { flexGrow: 1, flexShrink: 1 },
});
