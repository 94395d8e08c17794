import { createFileName } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import StatisticRow from '../../components/StatisticRow';
import { SPACING } from '../../constants/theme';
import { useExport } from '../../hooks/exports/useExport';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { formatResult } from '../../utils/formatResult';
import { getMarginColor } from './resultColumns';

/** The farm's totals and the screen's actions. */
export default function ResultsOverview({ table, priceState, onNavigate }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const exporting = useExport();
  const { results, farmTotal, moneyUnits, harvestYear, hasOwnFields } = table;
  const texts = formatResult(farmTotal, moneyUnits, useFormatters());
  const params = { year: String(harvestYear) };
  const unpricedCropNames = new Set(
    results
      .filter(({ price }) => price === null)
      .map(({ cropName, fieldName }) => cropName ?? fieldName),
  );
  // Shared fields count towards the tonnes, but have no margin.
  const context = results.some((result) => !('price' in result)) ? 'ownFields' : undefined;
  const buttonProps = { isCompact: true, variant: 'secondary', style: !isWide && styles.stretched };

  return (
    <View style={styles.overview}>
      <View style={[styles.overview, isWide && styles.row]}>
        <StatisticRow
          style={isWide && styles.stretched}
          items={['areaHa', 'massTonnes', 'margin']
            .filter((key) => key in farmTotal && (isWide || key !== 'areaHa'))
            .map((key) => ({
              label: t(`results.totals.${key}`, { context }),
              value: texts[key],
              color: key === 'margin' ? getMarginColor(farmTotal) : undefined,
            }))}
        />
        <View style={styles.row}>
          {hasOwnFields ? (
            <Button
              {...buttonProps}
              icon="cash-outline"
              label={t('results.actions.prices')}
              onPress={() => onNavigate('Prices', params)}
            />
          ) : null}
          <Button
            {...buttonProps}
            icon="download-outline"
            label={t('results.actions.workbook')}
            isLoading={exporting.isPending}
            onPress={() =>
              exporting.mutate({
                exportType: 'results',
                baseName: createFileName(t('results.title'), params.year),
                table,
              })
            }
          />
          <Button
            {...buttonProps}
            icon="document-text-outline"
            label={t('results.actions.report')}
            onPress={() => onNavigate('Report', params)}
          />
        </View>
      </View>
      <ErrorBanner error={exporting.error} />
      {priceState.prices && unpricedCropNames.size > 0 ? (
        <Banner
          tone={priceState.error ? 'warning' : 'neutral'}
          message={t(priceState.error ? 'results.prices.notOnDevice' : 'results.prices.missing', {
            names: [...unpricedCropNames].join(', '),
          })}
          actionLabel={t('results.prices.enter')}
          onAction={() => onNavigate('Prices', params)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  stretched: { flexGrow: 1, flexShrink: 1 },
});
