import {
  MAX_HARVEST_YEAR,
  MIN_HARVEST_YEAR,
  findFarmYear,
  getSeasonId,
  listYearSeasons,
} from '@barazda/core';
import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import CropSwatch from '../../components/seasons/CropSwatch';
import SyncBadge from '../../components/sync/SyncBadge';
import { COLORS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { assignCropColors } from '../../utils/assignCropColors';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';

const MIN_PAST_YEAR_COUNT = 3;

/** Newest first, with an empty year at each end so that any year can be reached. */
function listYears({ seasons }, currentYear) {
  const years = seasons.map(({ harvestYear }) => harvestYear);
  const firstYear = Math.min(currentYear - MIN_PAST_YEAR_COUNT, Math.min(...years) - 1);
  return range(Math.max(currentYear, ...years) + 1, firstYear - 1, -1).filter(
    (year) => year >= MIN_HARVEST_YEAR && year <= MAX_HARVEST_YEAR,
  );
}

function RotationScreen({ navigation, field, isOwner }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const currentYear = findFarmYear([field], Date.now());
  const cropColors = assignCropColors(field.seasons.map(({ cropKey }) => cropKey));
  const openSeason = (seasonId) => navigation.navigate('Season', { fieldId: field.id, seasonId });

  function renderSeason({ id, sequence, crop, cropKey, variety, sownOn, syncStatus }) {
    const details = [
      sequence > 1 && t('seasons.rotation.secondCrop'),
      variety,
      sownOn && t('seasons.rotation.sown', { date: formatDay(sownOn) }),
    ];
    return (
      <ListRow
        key={id}
        icon={<CropSwatch color={cropColors.get(cropKey)} />}
        tone="neutral"
        title={crop}
        subtitle={details.filter(Boolean).join('\n')}
        onPress={() => openSeason(id)}
      >
        <SyncBadge syncStatus={syncStatus} />
      </ListRow>
    );
  }

  function renderYear(harvestYear) {
    const seasons = listYearSeasons(field, harvestYear);
    return (
      <Card
        key={harvestYear}
        role="group"
        aria-label={t('seasons.year.label', { harvestYear })}
        style={[styles.card, harvestYear === currentYear && styles.currentCard]}
      >
        <AppText variant="title" style={styles.year}>
          {harvestYear}
        </AppText>
        <View style={styles.seasons}>
          {!isOwner || seasons[0]?.sequence === 1 ? null : (
            <Button
              isCompact
              variant="text"
              icon="add"
              label={t('seasons.rotation.add')}
              onPress={() => openSeason(getSeasonId(field.id, harvestYear))}
              style={styles.addButton}
            />
          )}
          {seasons.map(renderSeason)}
          {isOwner || seasons.length > 0 ? null : (
            <AppText variant="secondary">{t('seasons.noCrop')}</AppText>
          )}
        </View>
      </Card>
    );
  }

  return (
    <>
      <SyncBanner />
      <ScrollScreen contentStyle={styles.content}>
        {listYears(field, currentYear).map(renderYear)}
        <AppText variant="caption">{t('seasons.rotation.hint')}</AppText>
      </ScrollScreen>
    </>
  );
}

export default withField(RotationScreen);

const styles = StyleSheet.create({
  content: { gap: SPACING.small },
  card: { flexDirection: 'row', paddingVertical: SPACING.small },
  currentCard: { borderColor: COLORS.accent },
  year: { lineHeight: TOUCH_TARGET },
  seasons: { flex: 1, justifyContent: 'center', gap: SPACING.small },
  addButton: { justifyContent: 'flex-start' },
});
