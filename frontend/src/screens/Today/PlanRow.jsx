import { getDayKey } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import { useAssigneeName } from '../../hooks/jobs/useAssignees';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import { getEventIcon, getEventSummary, getEventTitle } from '../Records/eventPresentation';

export default function PlanRow({ plan, timeZone, nowMs, ...rowProps }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatRelativeTime } = useWeatherFormatters();
  const isMine = plan.assigneeId === useSession().user.uid;
  const assigneeName = useAssigneeName(plan);
  const summary = getEventSummary(t, formatters, plan);

  return (
    <ListRow
      icon={getEventIcon(plan)}
      tone="neutral"
      title={getEventTitle(t, { ...plan, source: 'user' })}
      {...rowProps}
    >
      {summary ? <AppText numberOfLines={2}>{summary}</AppText> : null}
      <View style={styles.footer}>
        <AppText variant="caption">
          {t('today.plans.time', {
            time: formatRelativeTime(plan.occurredAt, timeZone, getDayKey(nowMs, timeZone)),
          })}
        </AppText>
        {plan.assigneeId ? (
          <Badge tone={isMine ? 'info' : 'neutral'} icon="person" label={assigneeName} />
        ) : null}
        {plan.occurredAt < nowMs ? <Badge tone="error" label={t('today.plans.overdue')} /> : null}
        <SyncBadge syncStatus={plan.syncStatus} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.tiny },
});
