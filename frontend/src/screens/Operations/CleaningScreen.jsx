import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import GridMap from '../../components/field/GridMap';
import Legend from '../../components/field/Legend';
import LoadingState from '../../components/LoadingState';
import SegmentedControl from '../../components/SegmentedControl';
import { COLORS, SPACING } from '../../constants/theme';
import { useLayer } from '../../hooks/layers/useLayer';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useSelectionParams } from '../../hooks/layers/useSelectionParams';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';
import CleaningRuleList from './CleaningRuleList';
import RemovedPoints from './RemovedPoints';

const VIEWS = ['removed', 'cleaned', 'raw'];

function CleaningScreen({ field, grid }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const paddingBottom = SPACING.medium + useBottomInset();
  const [view, setView] = useState(VIEWS[0]);
  const [selection] = useSelectionParams();
  const layerInputs = useLayerContext(field, ['machine']);
  const { choice, layer, status, error, retry } = useLayer(layerInputs, {
    ...selection,
    statistic: 'cleaned',
  });
  const { layer: rawLayer } = useLayer(layerInputs, { ...selection, statistic: 'mean' });
  const shownLayer = { cleaned: layer, raw: rawLayer }[view];
  const operation = layer?.operation;

  if (!choice?.period.isCleaned && !error) {
    return status === 'loading' ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon="basket-outline"
        title={t('operations.missing.title')}
        hint={t('operations.missing.hint')}
      />
    );
  }
  return (
    <>
      <SyncBanner />
      <View style={[styles.fill, isWide && styles.wideBody]}>
        <View style={styles.fill}>
          <GridMap
            field={field}
            grid={grid}
            layer={shownLayer}
            renderOverlay={(viewport) =>
              view === 'removed' && operation ? (
                <RemovedPoints grid={grid} removals={operation.removals} viewport={viewport} />
              ) : null
            }
          />
        </View>
        <View style={[styles.panel, isWide ? styles.sidePanel : styles.fill]}>
          <View style={styles.viewPicker}>
            <SegmentedControl
              label={t('operations.cleaning.view')}
              options={VIEWS.map((value) => ({
                value,
                label: t(`operations.cleaning.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
            {shownLayer ? <Legend layer={shownLayer} /> : null}
            <ErrorBanner error={error} onRetry={retry} />
            {layer?.isOutdated ? (
              <Banner tone="warning" message={t('operations.cleaning.outdated')} />
            ) : null}
            {choice ? (
              <CleaningRuleList
                context={layerInputs.context}
                choice={choice}
                operation={operation}
              />
            ) : null}
          </ScrollView>
        </View>
      </View>
    </>
  );
}

export default withField(CleaningScreen);

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  wideBody: { flexDirection: 'row' },
  panel: { borderColor: COLORS.inputBorder, backgroundColor: COLORS.card },
  sidePanel: { width: 400, borderLeftWidth: 1 },
  viewPicker: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.medium },
});
