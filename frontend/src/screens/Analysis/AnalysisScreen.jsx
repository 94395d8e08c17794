import { RATE_UNITS, ZONE_COUNTS, suggestComparison } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { useAnalysisLayer } from '../../hooks/analysis/useAnalysisLayer';
import { useMetricCatalog } from '../../hooks/readings/useMetricCatalog';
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
function AnalysisTabs({ field, grid, catalog, params }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const [tab, setTab] = useState(params.tab ?? TABS[0]);
  const [cellIndex, setCellIndex] = useState(params.cellIndex ?? null);
  const [zoneCount, setZoneCount] = useState(ZONE_COUNTS[0]);
  const rateForm = useFormik({ initialValues: { rateUnit: RATE_UNITS[unitSystem][0] } });
  useDiscardGuard(rateForm.dirty);

  const isComparing = tab === 'compare';
  const firstState = useAnalysisLayer({ field, grid, catalog, defaultSelection: params.selection });
  const secondState = useAnalysisLayer({
    field,
    grid,
    catalog,
    defaultSelection: suggestComparison(catalog, firstState.selection),
    isEnabled: isComparing,
  });
  const pendingState = (isComparing ? [firstState, secondState] : [firstState]).find(
    (state) => !state.layer,
  );

  function renderTab() {
    if (pendingState?.error)
      return <ErrorBanner error={pendingState.error} onRetry={pendingState.retry} />;
    if (pendingState) return <LoadingState />;
    if (tab === 'statistics') return <StatisticsTab grid={grid} layerState={firstState} />;
    return isComparing ? (
      <CompareTab
        field={field}
        grid={grid}
        firstState={firstState}
        secondState={secondState}
        selectedCellIndex={cellIndex < grid.cellCount ? cellIndex : null}
        onSelectCell={setCellIndex}
      />
    ) : (
      <FormikProvider value={rateForm}>
        <ZonesTab
          field={field}
          grid={grid}
          layer={firstState.layer}
          zoneCount={zoneCount}
          onChangeZoneCount={setZoneCount}
        />
      </FormikProvider>
    );
  }

  return (
    <ScrollScreen>
      <SegmentedControl
        label={t('analysis.title')}
        options={TABS.map((value) => ({ value, label: t(`analysis.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <LayerPicker
        label={t(isComparing ? 'analysis.picker.firstLayer' : 'analysis.picker.layer')}
        catalog={catalog}
        layerState={firstState}
      />
      {isComparing ? (
        <LayerPicker
          label={t('analysis.picker.secondLayer')}
          catalog={catalog}
          layerState={secondState}
        />
      ) : null}
      {renderTab()}
      {tab === 'statistics' ? (
        <ExportLinkButton fieldId={field.id} selection={firstState.selection} />
      ) : null}
    </ScrollScreen>
  );
}

function AnalysisScreen({ navigation, route, field, grid }) {
  const { t } = useTranslation();
  const { catalog, status, error } = useMetricCatalog(field);
  if (status === 'loading') return <LoadingState />;
  if (error)
    return (
      <ScrollScreen>
        <ErrorBanner error={error} />
      </ScrollScreen>
    );
  if (catalog.length === 0) {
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
  return <AnalysisTabs field={field} grid={grid} catalog={catalog} params={route.params} />;
}

export default withField(AnalysisScreen);
