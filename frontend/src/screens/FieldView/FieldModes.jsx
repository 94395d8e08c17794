import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import GridMap from '../../components/field/GridMap';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import { COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme';
import ArView from '../Spatial/ArView';
import CurrentPosition from '../Spatial/CurrentPosition';
import OnSiteNotice from '../Spatial/OnSiteNotice';
import TerrainView from '../Spatial/TerrainView';
import WalkGuidanceCard from '../Spatial/WalkGuidanceCard';
import ArToolbar from './ArToolbar';

const MODE_ICONS = { ar: 'scan-outline', grid: 'grid-outline', terrain: 'cube-outline' };

/** The mode segments and the view that they select. Only AR needs `layerState`. */
function FieldModes({
  modeState,
  layerState,
  onNavigate,
  isMapEnlarged,
  onEnlargeMap,
  ...viewProps
}) {
  const { t } = useTranslation();
  const { mode, selectMode, onSiteStatus, isCameraDenied, handleCameraDenied } = modeState;
  const { walkTarget, ...mapProps } = viewProps;
  const modeOptions = Object.entries(MODE_ICONS).map(([value, icon]) => ({
    value,
    icon: mode === 'ar' ? null : icon,
    label: t(`fieldView.modes.${value}`),
    isDisabled: value === 'ar' && !onSiteStatus.isOnSite,
  }));
  const modeControl = (
    <SegmentedControl
      label={t('fieldView.mode')}
      options={modeOptions}
      value={mode}
      onChange={selectMode}
    />
  );
  const guidance = walkTarget ? <WalkGuidanceCard walkTarget={walkTarget} /> : null;

  if (mode === 'ar') {
    const toolbar = (
      <ArToolbar
        field={viewProps.field}
        modeControl={modeControl}
        layerState={layerState}
        onNavigate={onNavigate}
      />
    );
    return (
      <ArView
        {...viewProps}
        toolbar={toolbar}
        guidance={guidance}
        onCameraDenied={handleCameraDenied}
      />
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <View style={styles.modeRow}>
          <View style={styles.container}>{modeControl}</View>
          {onEnlargeMap ? (
            <IconButton
              variant="tinted"
              icon={isMapEnlarged ? 'contract-outline' : 'expand-outline'}
              label={t(isMapEnlarged ? 'fieldView.showControls' : 'fieldView.hideControls')}
              isDisabled={!mapProps.layer}
              onPress={() => onEnlargeMap(!isMapEnlarged)}
            />
          ) : null}
        </View>
        <OnSiteNotice status={onSiteStatus} />
        {isCameraDenied ? <Banner tone="warning" message={t('fieldView.cameraDenied')} /> : null}
        {guidance}
      </View>
      <View style={styles.view}>
        {mode === 'terrain' ? (
          <TerrainView {...viewProps} />
        ) : (
          <GridMap
            {...mapProps}
            renderOverlay={(viewport) => (
              <CurrentPosition viewport={viewport} walkTarget={walkTarget} />
            )}
          >
            {!walkTarget && mapProps.layer ? (
              <Button
                isCompact
                variant="text"
                icon="footsteps-outline"
                label={t('scouting.open')}
                onPress={() => onNavigate('Scouting')}
                style={styles.scouting}
              />
            ) : null}
          </GridMap>
        )}
      </View>
    </View>
  );
}

export default memo(FieldModes);

const styles = StyleSheet.create({
  container: { flex: 1 },
  toolbar: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
  },
  modeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  view: { flex: 1, overflow: 'hidden' },
  scouting: {
    position: 'absolute',
    top: SPACING.small,
    left: SPACING.small,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    ...SHADOWS.floating,
  },
});
