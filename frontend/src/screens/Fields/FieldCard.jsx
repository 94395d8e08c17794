import { computeDistanceToPolygonM, listYearSeasons } from '@barazda/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import FieldOutline from '../../components/field/FieldOutline';
import Icon from '../../components/Icon';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFieldOwner } from '../../hooks/members/useFieldOwner';
import { useFormatters } from '../../hooks/useFormatters';

function SharedByText({ field }) {
  const { t } = useTranslation();
  const owner = useFieldOwner(field);
  return owner ? (
    <AppText variant="caption" numberOfLines={1}>
      {t('members.sharedBy', { name: owner.name })}
    </AppText>
  ) : null;
}

function describeCrops(t, field, harvestYear) {
  const crops = listYearSeasons(field, harvestYear).map(({ crop }) => crop);
  const { currentSeason } = field;
  // In autumn, a newly entered winter crop belongs to the year after the farm's.
  const isAhead =
    harvestYear === new Date().getFullYear() && currentSeason?.harvestYear > harvestYear;
  return crops.join(' + ') || (isAhead && t('seasons.title', currentSeason));
}

/** With `position`, it also shows the distance from there. With `isChecked`, it is a short checkbox. */
function FieldCard({ field, harvestYear, cropColor, position, isChecked, onPress, style }) {
  const { t } = useTranslation();
  const { formatArea, formatDate, formatDistance } = useFormatters();
  const isOwner = field.role === 'owner';
  const isCheckbox = isChecked !== undefined;
  const details = [formatArea(field.areaHa), describeCrops(t, field, harvestYear)].filter(Boolean);
  if (position) {
    const distanceM = computeDistanceToPolygonM(field.boundary, position);
    const distance = formatDistance(distanceM);
    details.push(distanceM === 0 ? t('fields.card.here') : t('fields.card.distance', { distance }));
  }

  const outline = (
    <View style={styles.outline}>
      <FieldOutline
        boundary={field.boundary}
        size={isCheckbox ? 28 : 48}
        color={COLORS.header}
        fillColor={cropColor}
      />
    </View>
  );
  const cardProps = { onPress: () => onPress(field), style: [styles.card, style] };
  if (isCheckbox) {
    return (
      <Card role="checkbox" aria-checked={isChecked} {...cardProps}>
        {outline}
        <View style={styles.body}>
          <AppText variant="strong" numberOfLines={1}>
            {field.name}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {details.join(' · ')}
          </AppText>
        </View>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? COLORS.primary : COLORS.secondary}
        />
      </Card>
    );
  }
  return (
    <Card {...cardProps}>
      {outline}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="title" numberOfLines={2} style={styles.name}>
            {field.name}
          </AppText>
          <Badge label={t(`members.roles.${field.role}`)} tone={isOwner ? 'success' : 'info'} />
        </View>
        <AppText variant="label">{details.join(' · ')}</AppText>
        <AppText variant="caption">
          {field.lastEventAt
            ? t('fields.card.lastEvent', { date: formatDate(field.lastEventAt, field.timeZone) })
            : t('fields.card.noEvents')}
        </AppText>
        {isOwner ? null : <SharedByText field={field} />}
      </View>
    </Card>
  );
}

export default memo(FieldCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.medium },
  outline: {
    padding: SPACING.small,
    borderRadius: RADII.input,
    backgroundColor: COLORS.cardBorder,
  },
  body: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small },
  name: { flex: 1 },
});
