import { computeDistanceToPolygonM } from '@barazda/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import FieldOutline from '../../components/field/FieldOutline';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFieldOwner } from '../../hooks/members/useFieldOwner';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

function SharedByText({ field }) {
  const { t } = useTranslation();
  const owner = useFieldOwner(field);
  return owner ? (
    <AppText variant="caption" numberOfLines={1}>
      {t('members.sharedBy', { name: owner.name })}
    </AppText>
  ) : null;
}

/** With `position`, the card also shows the distance from there. */
function FieldCard({ field, position, onOpen, style }) {
  const { t } = useTranslation();
  const { formatArea, formatDate, formatDistance } = useFormatters();
  const isOwner = field.ownerId === useSession().user.uid;
  const details = [formatArea(field.areaHa), field.crop].filter(Boolean);
  if (position) {
    const distanceM = computeDistanceToPolygonM(field.boundary, position);
    const distance = formatDistance(distanceM);
    details.push(distanceM === 0 ? t('fields.card.here') : t('fields.card.distance', { distance }));
  }

  return (
    <Card onPress={() => onOpen(field)} style={[styles.card, style]}>
      <View style={styles.outline}>
        <FieldOutline boundary={field.boundary} size={48} />
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="title" numberOfLines={2} style={styles.name}>
            {field.name}
          </AppText>
          <Badge
            label={isOwner ? t('members.roles.owner') : t('members.roles.member')}
            tone={isOwner ? 'success' : 'info'}
          />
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
  outline: { padding: SPACING.small, borderRadius: RADII.input, backgroundColor: COLORS.tint },
  body: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small },
  name: { flex: 1 },
});
