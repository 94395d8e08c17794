import { computeInteriorPoint, findFieldCellIndex, getCell } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import { useMarkerSummary } from '../../hooks/markers/useMarkerSummary';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import DetailPanel from '../FieldView/DetailPanel';
import CellEntriesSection from '../Records/CellEntriesSection';
import SyncFailurePanel from '../Sync/SyncFailurePanel';

/** The `markers` of a tapped pin: the details of one, or a list from which each can be opened. */
export default function MarkerDetailSheet({
  panelProps,
  field,
  grid,
  markers,
  onNavigate,
  onWalkTo,
  onSelectCell,
}) {
  const { t } = useTranslation();
  const { canModify } = useRecordActions(field);
  const formatSummary = useMarkerSummary();
  const [openedId, setOpenedId] = useState(null);
  const isCluster = markers.length > 1;
  const marker = isCluster ? markers.find(({ id }) => id === openedId) : markers[0];

  if (!marker) {
    return (
      <DetailPanel
        {...panelProps}
        key="cluster"
        title={t('markers.cluster.title', { markerCount: markers.length })}
      >
        <View testID="marker-list" style={styles.content}>
          {markers.map((item) => (
            <ListRow
              key={item.id}
              icon="location"
              tone="warning"
              title={item.name}
              subtitle={formatSummary(item)}
              onPress={() => setOpenedId(item.id)}
            />
          ))}
        </View>
      </DetailPanel>
    );
  }

  const { id: markerId, name, note } = marker;
  // The pin takes the taps on its own cell, so that cell is offered here.
  const cellIndex = findFieldCellIndex(grid, ...computeInteriorPoint(marker.geometry));
  return (
    <DetailPanel
      {...panelProps}
      title={name}
      subtitle={formatSummary(marker)}
      action={
        <>
          {isCluster ? (
            <IconButton
              icon="list"
              label={t('markers.cluster.showList')}
              onPress={() => setOpenedId(null)}
            />
          ) : null}
          {canModify(marker) ? (
            <IconButton
              icon="create-outline"
              label={t('markers.editNamed', { name })}
              onPress={() => onNavigate('MarkerEditor', { markerId })}
            />
          ) : null}
        </>
      }
      buttons={[
        field.canEdit && {
          label: t('fieldView.cell.addEntry'),
          icon: 'add',
          onPress: () => onNavigate('EntryEditor', { markerId }),
        },
        {
          label: t('markers.walkTo'),
          'aria-label': t('markers.walkToNamed', { name }),
          icon: 'walk',
          variant: 'secondary',
          onPress: () => onWalkTo(marker),
        },
      ].filter(Boolean)}
    >
      <View testID="marker-detail" style={styles.content}>
        <SyncBadge syncStatus={marker.syncStatus} />
        <SyncFailurePanel recordId={markerId} />
        {note ? <AppText selectable>{note}</AppText> : null}
        <CellEntriesSection field={field} markerId={markerId} onNavigate={onNavigate} />
        {cellIndex >= 0 ? (
          <Button
            isCompact
            variant="text"
            icon="grid-outline"
            label={t('markers.showCell', { cellId: getCell(grid, cellIndex).cellId })}
            onPress={() => onSelectCell(cellIndex)}
          />
        ) : null}
      </View>
    </DetailPanel>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.medium } });
