import { suggestComparison } from '@barazda/core';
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
import withField from '../withField';
import SavedZonesCard from '../Zones/SavedZonesCard';
import StabilityCard from '../Zones/StabilityCard';
import Columns, { COLUMNS_PAGE_STYLE } from './Columns';
import CompareTab from './CompareTab';
import ExportLinkButton from './ExportLinkButton';
import LayerPicker from './LayerPicker';
import SpotsCard from './SpotsCard';
import StatisticsTab from './StatisticsTab';

const TABS = ['statistics', 'compare', 'zones'];

function AnalysisScreen({ navigation, route, field, grid }) {
  const { t } = useTranslation();
  const tab = TABS.includes(route.params.tab) ? route.params.tab : TABS[0];
  const isComparing = tab === 'compare';
  const [cellIndex, selectCell] = useCellParam(grid);

  const layerInputs = useLayerContext(field);
  const { context } = layerInputs;
  const [firstSelection, setFirstSelection] = useSelectionParams();
  const [secondSelection, setSecondSelection] = useSelectionParams('B');
  const first = useLayer(layerInputs, firstSelection);
  const comparedSelection =
    isComparing && first.choice
      ? suggestComparison(context, first.choice, secondSelection)
      : undefined;
  const second = useLayer(layerInputs, comparedSelection);
  const layerStates = isComparing ? [first, second] : [first];

  if (first.status === 'empty') {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('analysis.empty.title')}
        hint={t('analysis.empty.hint')}
        actionLabel={t('imports.upload.title')}
        onAction={field.canEdit && (() => navigation.replace('Uploads', { fieldId: field.id }))}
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
      if (!comparedSelection) return <Banner message={t('analysis.compare.noOtherLayer')} />;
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
      <SpotsCard field={field} grid={grid} layer={first.layer} />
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

  const layerSection = (
    <>
      <Columns>
        {renderPicker(isComparing ? 'firstLayer' : 'layer', first, setFirstSelection)}
        {renderPicker('secondLayer', second, setSecondSelection)}
      </Columns>
      {layerStates.some(({ layer }) => layer?.isOutdated) ? (
        <Banner tone="warning" icon="cloud-offline" message={t('layers.outdated')} />
      ) : null}
      {renderTab()}
    </>
  );

  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
      <SegmentedControl
        label={t('analysis.title')}
        options={TABS.map((value) => ({ value, label: t(`analysis.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {tab === 'zones' ? (
        <Columns>
          <>
            <SavedZonesCard field={field} selection={first.choice?.selection} />
            <StabilityCard layerInputs={layerInputs} />
          </>
          {layerSection}
        </Columns>
      ) : (
        layerSection
      )}
      {tab === 'statistics' ? (
        <ExportLinkButton fieldId={field.id} selection={first.choice?.selection} />
      ) : null}
    </ScrollScreen>
  );
}

export default withField(AnalysisScreen);
