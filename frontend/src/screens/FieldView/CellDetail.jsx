import { doesGeometryTouchCell } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import CellEntriesSection from '../Records/CellEntriesSection';
import CellExplanation from '../Scouting/CellExplanation';
import { getLayerView } from './layerViews';

export default function CellDetail({ markers, onWalkTo, ...sectionProps }) {
  const { t } = useTranslation();
  const { grid, cellIndex, layerState } = sectionProps;
  const { CellSection } = getLayerView(layerState.layer);
  const isLoading = layerState.status === 'loading';
  const cellMarkers = markers.filter(({ geometry }) =>
    doesGeometryTouchCell(grid, cellIndex, geometry),
  );
  const findings = (
    <>
      {/* Its layers must not compete with the one that the user asked for. */}
      {isLoading ? null : <CellExplanation {...sectionProps} />}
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
    </>
  );
  return (
    <View testID="cell-detail" style={styles.detail}>
      {isLoading ? <LoadingState /> : null}
      {CellSection ? <CellSection {...sectionProps}>{findings}</CellSection> : findings}
      <CellEntriesSection {...sectionProps} />
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: SPACING.medium } });
