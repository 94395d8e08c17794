import { MAX_OFFLINE_AREA_BYTES, OFFLINE_AREA_MARGIN_M, countAreaTiles } from '@barazda/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ProgressBar from '../../components/ProgressBar';
import ScrollScreen from '../../components/ScrollScreen';
import { RADII } from '../../constants/theme';
import { useKeepAwake } from '../../hooks/location/useKeepAwake';
import { useImagerySettings } from '../../hooks/map/useImagerySettings';
import { useOfflineMap } from '../../hooks/map/useOfflineMap';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import withField from '../withField';
import OtherFieldsOverlay from '../Boundaries/OtherFieldsOverlay';

const STATUS_APPEARANCE = {
  none: { tone: 'neutral', icon: 'cloud-download-outline' },
  saved: { tone: 'success', icon: 'checkmark-circle' },
  outdated: { tone: 'warning', icon: 'refresh' },
};

function useSizeFormatter() {
  const { formatValue } = useFormatters();
  return (byteCount) => formatValue(Math.ceil(byteCount / 1e5) / 10, 'MB', 1);
}

const AreaPreview = memo(function AreaPreview({ field, bounds }) {
  const { MapView } = useServices();
  return (
    <MapView
      initialBounds={bounds}
      renderOverlay={(viewport) => <OtherFieldsOverlay fields={[field]} viewport={viewport} />}
      style={styles.preview}
    />
  );
});

function AreaStatusCard({ field, offlineMap: { status, plan, savedArea } }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatNumber } = useFormatters();
  const formatSize = useSizeFormatter();
  const maxSize = formatSize(MAX_OFFLINE_AREA_BYTES);
  const subtitle = savedArea
    ? t('offlineMap.savedDetails', {
        size: formatSize(savedArea.byteCount),
        date: formatDate(savedArea.savedAtMs, field.timeZone),
      })
    : t('offlineMap.plan', {
        margin: formatDistance(OFFLINE_AREA_MARGIN_M),
        tileCount: formatNumber(countAreaTiles(plan)),
        maxSize,
      });
  return (
    <Card>
      <ListRow
        {...STATUS_APPEARANCE[status]}
        title={t(`offlineMap.status.${status}`)}
        subtitle={subtitle}
      />
      {status === 'none' ? <AppText variant="caption">{t('offlineMap.terms')}</AppText> : null}
      {status === 'outdated' ? <Banner tone="warning" message={t('offlineMap.outdated')} /> : null}
      {savedArea?.isTruncated ? <Banner message={t('offlineMap.truncated', { maxSize })} /> : null}
    </Card>
  );
}

function AreaActions({ offlineMap, canSave }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const formatSize = useSizeFormatter();
  const { status, progress } = offlineMap;

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: t('offlineMap.removeTitle'),
      message: t('offlineMap.removeMessage'),
      confirmLabel: t('offlineMap.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) offlineMap.removeArea();
  }

  if (offlineMap.isSaving) {
    return (
      <>
        <ProgressBar
          label={t('offlineMap.progress', { size: formatSize(progress.byteCount) })}
          progress={progress.fraction}
        />
        <Button
          variant="secondary"
          label={t('offlineMap.cancel')}
          onPress={offlineMap.cancelSaving}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={offlineMap.error} />
      {canSave ? (
        <Button
          icon="cloud-download-outline"
          variant={status === 'saved' ? 'secondary' : 'primary'}
          label={t(status === 'none' ? 'offlineMap.save' : 'offlineMap.update')}
          onPress={offlineMap.saveArea}
        />
      ) : null}
      {status === 'none' ? null : (
        <Button variant="danger" label={t('offlineMap.remove')} onPress={confirmAndRemove} />
      )}
    </>
  );
}

function OfflineMapScreen({ navigation, field }) {
  const { t } = useTranslation();
  const { imagery, isLoaded } = useImagerySettings();
  const offlineMap = useOfflineMap(field, imagery?.urlTemplate);
  useKeepAwake(offlineMap.isSaving);
  if (!isLoaded || !offlineMap.isLoaded) return <LoadingState />;

  // Tiles of a source that has since been removed still take up space, so they stay removable.
  const hasArea = Boolean(imagery ?? offlineMap.savedArea);
  return (
    <ScrollScreen
      footer={hasArea ? <AreaActions offlineMap={offlineMap} canSave={Boolean(imagery)} /> : null}
    >
      {hasArea ? <AreaStatusCard field={field} offlineMap={offlineMap} /> : null}
      {imagery ? (
        <AreaPreview field={field} bounds={offlineMap.plan.bounds} />
      ) : (
        <EmptyState
          icon="earth"
          title={t('offlineMap.noSourceTitle')}
          hint={t('offlineMap.noSourceHint')}
          actionLabel={t('offlineMap.setSource')}
          onAction={() => navigation.navigate('MapSettings')}
        />
      )}
    </ScrollScreen>
  );
}

export default withField(OfflineMapScreen);

const styles = StyleSheet.create({ preview: { minHeight: 220, borderRadius: RADII.card } });
