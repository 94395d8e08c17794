import { STABILITY_SELECTION, listLayerMetrics, measureClasses } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { sum } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import { COLORS } from '../../constants/theme';
import { useLayer } from '../../hooks/layers/useLayer';
import { useFormatters } from '../../hooks/useFormatters';
import ClassRow from '../Analysis/ClassRow';
import GridPreview from '../Analysis/GridPreview';

const MIN_RELIABLE_SEASON_COUNT = 3;

function StabilityResult({ field, grid, layer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useFormatters();
  const classes = useMemo(() => measureClasses(layer, grid), [layer, grid]);
  const { labels, colors } = layer.scale;
  const rows = classes.map(({ areaHa }, index) => ({
    areaHa,
    label: labels[index],
    color: colors[index],
  }));
  if (layer.values.includes(NaN)) {
    const areaHa = field.areaHa - sum(classes, (item) => item.areaHa);
    rows.push({ areaHa, label: t('zones.stability.unclassified'), color: COLORS.noData });
  }
  return (
    <>
      <GridPreview field={field} grid={grid} layer={layer} label={layer.label} />
      {rows.map((row) => (
        <ClassRow
          key={row.label}
          {...row}
          value={formatValue((100 * row.areaHa) / field.areaHa, '%', 0)}
        />
      ))}
      {layer.isOutdated ? (
        <Banner tone="warning" icon="cloud-offline" message={t('layers.outdated')} />
      ) : null}
      {layer.seasonCount < MIN_RELIABLE_SEASON_COUNT ? (
        <Banner message={t('zones.stability.fewSeasons')} />
      ) : null}
      <AppText variant="caption">
        {t('zones.stability.method', { seasonCount: layer.seasonCount })}
      </AppText>
      {field.canEdit ? (
        <Button
          label={t('zones.stability.createZones')}
          variant="secondary"
          onPress={() =>
            navigation.navigate('ZoneEditor', { fieldId: field.id, ...STABILITY_SELECTION })
          }
        />
      ) : null}
    </>
  );
}

export default function StabilityCard({ layerInputs }) {
  const { t } = useTranslation();
  const { context, inputStates } = layerInputs;
  const isAvailable = listLayerMetrics(context, 'maps').some(
    ({ key }) => key === STABILITY_SELECTION.metricKey,
  );
  const { layer, error, retry } = useLayer(
    layerInputs,
    isAvailable ? STABILITY_SELECTION : undefined,
  );

  function renderContent() {
    if (layer) return <StabilityResult field={context.field} grid={context.grid} layer={layer} />;
    if (error) return <ErrorBanner error={error} onRetry={retry} />;
    if (isAvailable || inputStates.catalog.status === 'loading') return <LoadingState />;
    return <AppText variant="secondary">{t('zones.stability.empty')}</AppText>;
  }

  return <Card title={layer?.label ?? t('zones.layers.stability')}>{renderContent()}</Card>;
}
