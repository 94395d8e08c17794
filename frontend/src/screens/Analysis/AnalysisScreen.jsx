import { RATE_UNITS, ZONE_COUNTS, suggestComparison } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { useCellParam } from '../../hooks/layers/useCellParam';
import { useLayer } from '../../hooks/layers/useLayer';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useSelectionParams } from '../../hooks/layers/useSelectionParams';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePreferences } from '../../hooks/usePreferences';
import withField from '../withField';
import CompareTab from './CompareTab';
import ExportLinkButton from './ExportLinkButton';
import LayerPicker from './LayerPicker';
import StatisticsTab from './StatisticsTab';
import ZonesTab from './ZonesTab';

const TABS = ['statistics', 'compare', 'zones'];

/** Holds the state of all tabs, so that switching between them loses no choice or typed rate. */
function AnalysisScreen({ navigation, route, field, grid }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const tab = TABS.includes(route.params.tab) ? route.params.tab : TABS[0];
  const isComparing = tab === 'compare';
  const [cellIndex, selectCell] = useCellParam(grid);
  const [zoneCount, setZoneCount] = useState(ZONE_COUNTS[0]);
  const rateForm = useFormik({ initialValues: { rateUnit: RATE_UNITS[unitSystem][0] } });
  useDiscardGuard(rateForm.dirty);

  const layerInputs = useLayerContext(field);
  const { context } = layerInputs;
  const [firstSelection, setFirstSelection] = useSelectionParams();
  const [secondSelection, setSecondSelection] = useSelectionParams('B');
  const first = useLayer(layerInputs, firstSelection);
  const getSecondSelection = () =>
    secondSelection.source ? secondSelection : suggestComparison(context, first.choice);
  const second = useLayer(
    layerInputs,
    isComparing && first.choice ? getSecondSelection() : undefined,
  );
  const layerStates = isComparing ? [first, second] : [first];

  if (first.status === 'empty') {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('analysis.empty.title')}
        hint={t('analysis.empty.hint')}
        actionLabel={t('imports.upload.title')}
        onAction={() => navigation.replace('Uploads', { fieldId: field.id })}
      >
        <ExportLinkButton fieldId={field.id} />
      </EmptyState>
    );
  }

  function renderTab() {
    const pendingState = layerStates.find(({ layer }) => !layer);
    if (pendingState?.error)
      return <ErrorBanner error={pendingState.error} onRetry={pendingState.retry} />;
    if (pendingState?.status === 'empty') {
      return (
        <Banner
          message={t('analysis.compare.layerMissing')}
          actionLabel={t('common.choose')}
          onAction={() => setSecondSelection({})}
        />
      );
    }
    if (pendingState) return <LoadingState />;
    if (tab === 'statistics')
      return <StatisticsTab field={field} grid={grid} layer={first.layer} />;
    return isComparing ? (
      <CompareTab
        field={field}
        grid={grid}
        firstLayer={first.layer}
        secondLayer={second.layer}
        selectedCellIndex={cellIndex}
        onSelectCell={selectCell}
      />
    ) : (
      <FormikProvider value={rateForm}>
        <ZonesTab
          field={field}
          grid={grid}
          layer={first.layer}
          zoneCount={zoneCount}
          onChangeZoneCount={setZoneCount}
        />
      </FormikProvider>
    );
  }

  const renderPicker = (labelKey, { choice }, onChange) =>
    choice ? (
      <LayerPicker
        label={t(`analysis.picker.${labelKey}`)}
        context={context}
        choice={choice}
        onChange={onChange}
      />
    ) : null;

  return (
    <ScrollScreen>
      <SegmentedControl
        label={t('analysis.title')}
        options={TABS.map((value) => ({ value, label: t(`analysis.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {renderPicker(isComparing ? 'firstLayer' : 'layer', first, setFirstSelection)}
      {renderPicker('secondLayer', second, setSecondSelection)}
      {layerStates.some(({ layer }) => layer?.isOutdated) ? (
        <Banner tone="warning" icon="cloud-offline" message={t('layers.outdated')} />
      ) : null}
      {renderTab()}
      {tab === 'statistics' ? (
        <ExportLinkButton fieldId={field.id} selection={first.choice?.selection} />
      ) : null}
    </ScrollScreen>
  );
}

export default withField(AnalysisScreen);
