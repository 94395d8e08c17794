import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useOnSiteStatus } from '../../hooks/spatial/useOnSiteStatus';
import ArView from '../Spatial/ArView';
import OnSiteNotice from '../Spatial/OnSiteNotice';
import TerrainView from '../Spatial/TerrainView';
import WalkGuidanceCard from '../Spatial/WalkGuidanceCard';
import GridView from './GridView';

const MODE_ICONS = { ar: 'scan-outline', grid: 'grid-outline', terrain: 'cube-outline' };

/** The mode segments and the view that they select. */
export default function FieldModes({ onStopWalk, ...viewProps }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState('grid');
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const onSiteStatus = useOnSiteStatus(viewProps.field, { isArActive: mode === 'ar' });
  if (mode === 'ar' && !onSiteStatus.isOnSite) setMode('grid');

  const handleCameraDenied = useCallback(() => {
    setIsCameraDenied(true);
    setMode('grid');
  }, []);

  function selectMode(selectedMode) {
    setIsCameraDenied(false);
    setMode(selectedMode);
  }

  const modeOptions = Object.entries(MODE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`fieldView.modes.${value}`),
    isDisabled: value === 'ar' && !onSiteStatus.isOnSite,
  }));
  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('fieldView.mode')}
          options={modeOptions}
          value={mode}
          onChange={selectMode}
        />
        <OnSiteNotice status={onSiteStatus} />
        {isCameraDenied ? <Banner tone="warning" message={t('fieldView.cameraDenied')} /> : null}
        {viewProps.walkTarget ? (
          <WalkGuidanceCard walkTarget={viewProps.walkTarget} onStop={onStopWalk} />
        ) : null}
      </View>
      <View style={styles.view}>
        {mode === 'ar' ? <ArView {...viewProps} onCameraDenied={handleCameraDenied} /> : null}
        {mode === 'grid' ? <GridView {...viewProps} /> : null}
        {mode === 'terrain' ? <TerrainView {...viewProps} /> : null}
      </View>
    </View>
  );
}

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
  view: { flex: 1, overflow: 'hidden' },
});
