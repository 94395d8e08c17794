import { computeHeadingDegrees } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import OverviewMap from '../../components/spatial/OverviewMap';
import { usePose } from '../../hooks/spatial/usePoseTracker';
import { useViewpoint } from '../../hooks/spatial/useViewpoint';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AR_INSET, OVERVIEW_SIZE } from './arLayout';
import UnderfootCell from './UnderfootCell';

function PositionOverview({ field, tracker, ...mapProps }) {
  const { fix, rotation } = usePose(tracker);
  return (
    <OverviewMap
      {...mapProps}
      boundary={field.boundary}
      position={fix.position}
      headingDegrees={computeHeadingDegrees(rotation)}
      size={OVERVIEW_SIZE}
    />
  );
}

/** The bottom of the AR view: the overview map, the cell underfoot, the viewpoint and recenter. */
export default function ArControls({
  field,
  grid,
  layer,
  onSelectCell,
  tracker,
  viewport,
  focalLengthPx,
}) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const { isRaised, toggleViewpoint } = useViewpoint(
    tracker,
    field.boundary,
    viewport.height / 2 / focalLengthPx,
  );
  const recenter = useMutation({
    mutationFn: tracker.recenter,
    onSuccess: () => showToast(t('spatial.ar.recentered')),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <View style={styles.row}>
      <PositionOverview
        field={field}
        grid={grid}
        layer={layer}
        tracker={tracker}
        halfViewTangent={viewport.width / 2 / focalLengthPx}
        label={t('spatial.ar.overview')}
      />
      <View style={[styles.row, styles.wrapping]}>
        <UnderfootCell
          field={field}
          grid={grid}
          layer={layer}
          tracker={tracker}
          onSelectCell={onSelectCell}
        />
        <View style={[styles.row, styles.buttons]}>
          <Button
            isCompact
            variant="lime"
            icon={isRaised ? 'walk' : 'arrow-up'}
            label={t(isRaised ? 'spatial.ar.lowerViewpoint' : 'spatial.ar.raiseViewpoint')}
            onPress={toggleViewpoint}
          />
          <IconButton
            variant="floating"
            icon="locate"
            label={t('spatial.ar.recenter')}
            isDisabled={recenter.isPending}
            onPress={() => recenter.mutate()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: AR_INSET, pointerEvents: 'box-none' },
  wrapping: { flex: 1, flexWrap: 'wrap' },
  buttons: { marginLeft: 'auto' },
});
