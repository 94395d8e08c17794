import { CURRENCY_SYMBOLS } from '@barazda/core';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import NumberField from '../../components/NumberField';
import ScrollScreen from '../../components/ScrollScreen';
import { SPACING } from '../../constants/theme';
import { useOwnFields } from '../../hooks/members/useTeam';
import { useFarmResults } from '../../hooks/results/useFarmResults';
import { AMOUNT_KEYS, usePriceForm } from '../../hooks/results/usePriceForm';
import { usePrices } from '../../hooks/results/usePrices';
import { useResultsYear } from '../../hooks/results/useResultsYear';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import FarmLoader from '../Fields/FarmLoader';
import { listPriceSubjects } from './priceSubjects';

function PriceForm({ isIncomplete, ...formInputs }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isWide = useIsWideLayout();
  const { form, rows } = usePriceForm(formInputs);
  const { harvestYear } = formInputs;
  const { currency, amounts } = form.values;

  function renderRow({ base, cropKey, cropName, field, getUnit }, index) {
    const cropAmounts = amounts[rows.findIndex((row) => row.cropKey === cropKey && !row.field)];
    const formatDefault = (key) =>
      field && cropAmounts?.[key] >= 0 ? formatNumber(cropAmounts[key], 2) : undefined;
    const title = field
      ? t('results.prices.fieldOnly', { name: field.name })
      : t('seasons.title', { crop: cropName, harvestYear });
    return (
      <Card
        key={base.id}
        role="group"
        aria-label={title}
        title={title}
        style={isWide && styles.wideCard}
      >
        <View style={styles.inputs}>
          {AMOUNT_KEYS.map((key) => (
            <View key={key} style={styles.input}>
              <NumberField
                name={`amounts.${index}.${key}`}
                label={t(`results.prices.${key}`, { unit: getUnit(key, currency) })}
                unit={getUnit(key, currency)}
                placeholder={formatDefault(key)}
              />
            </View>
          ))}
        </View>
        {field && cropName ? (
          <AppText variant="caption">{t('results.prices.fieldHint', { crop: cropName })}</AppText>
        ) : null}
      </Card>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={form.status} />
      <Button
        label={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer} contentStyle={COLUMNS_PAGE_STYLE}>
      {isIncomplete ? <Banner tone="warning" message={t('results.prices.notOnDevice')} /> : null}
      <Banner icon="lock-closed" tone="neutral" message={t('results.prices.hint')} />
      <View style={[styles.cards, isWide && styles.wideCards]}>
        <FormikProvider value={form}>{rows.map(renderRow)}</FormikProvider>
      </View>
      <ChoicePicker
        label={t('results.prices.currency')}
        hint={t('results.prices.currencyHint', { harvestYear })}
        options={Object.entries(CURRENCY_SYMBOLS).map(([value, symbol]) => ({
          value,
          label: `${value} (${symbol})`,
        }))}
        value={currency}
        onChange={(value) => form.setFieldValue('currency', value)}
      />
    </ScrollScreen>
  );
}

function FarmPrices({ navigation, params }) {
  const { t } = useTranslation();
  const ownFields = useOwnFields();
  const [harvestYear] = useResultsYear(ownFields);
  const { prices, error } = usePrices();
  const { results } = useFarmResults(ownFields, harvestYear, prices);
  if (!prices) return <LoadingState />;

  const subjects = listPriceSubjects({ fields: ownFields, harvestYear, results, prices }, params);
  if (subjects.length === 0) {
    return (
      <EmptyState
        icon="cash-outline"
        title={t('results.prices.emptyTitle', { harvestYear })}
        hint={t('results.prices.emptyHint')}
        actionLabel={t('seasons.assign.title')}
        onAction={
          ownFields.length > 0 &&
          (() => navigation.navigate('CropAssignment', { year: String(harvestYear) }))
        }
      />
    );
  }
  return (
    <PriceForm
      prices={prices}
      harvestYear={harvestYear}
      subjects={subjects}
      timeZone={ownFields[0].timeZone}
      isIncomplete={Boolean(error)}
    />
  );
}

export default function PricesScreen({ navigation, route }) {
  return (
    <FarmLoader>{() => <FarmPrices navigation={navigation} params={route.params} />}</FarmLoader>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.page },
  wideCards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 0,
  },
  wideCard: { width: '49%' },
  inputs: { flexDirection: 'row', gap: SPACING.medium },
  input: { flex: 1 },
});
