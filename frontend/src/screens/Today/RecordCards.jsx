import {
  formatProductNames,
  listColleagueEvents,
  listPlannedJobs,
  listRunningIntervals,
} from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import EventRow from '../Records/EventRow';
import PlanRow from './PlanRow';
import RowsCard from './RowsCard';
import { getFarmRowProps } from './farmRows';

/** Planned jobs, running pre-harvest intervals and colleagues' events, from `useFarmDigest`. */
export default function RecordCards({ digest, nowMs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { uid } = useSession().user;
  const { openPlans, events, fieldsById } = digest;
  const getRowProps = (row, isPlan) => ({
    ...getFarmRowProps(t, row, fieldsById),
    onPress() {
      const { id: eventId, fieldId, jobId, category } = row;
      if (isPlan || row.fieldIds.length > 1) navigation.navigate('Job', { jobId });
      // Its photo, or the scouting round that it sums up, is not on the field's map.
      else if (category === 'observation') navigation.navigate('EventDetail', { fieldId, eventId });
      else navigation.navigate('FieldView', { fieldId });
    },
  });

  function renderInterval(row) {
    const { subtitle, onPress } = getRowProps(row);
    const title = t('today.intervals.harvestFrom', { day: formatDay(row.harvestDayKey) });
    return (
      <ListRow
        key={row.id}
        icon="hourglass-outline"
        tone="warning"
        title={title}
        subtitle={subtitle}
        onPress={onPress}
      >
        <AppText variant="caption" numberOfLines={2}>
          {formatProductNames(row.treatment)}
        </AppText>
      </ListRow>
    );
  }

  return (
    <>
      <ErrorBanner error={digest.error} onRetry={digest.retry} />
      <RowsCard
        title={t('today.plans.title')}
        rows={listPlannedJobs(openPlans, uid)}
        renderRow={(row) => (
          <PlanRow key={row.id} plan={row} nowMs={nowMs} {...getRowProps(row, true)} />
        )}
      />
      <RowsCard
        title={t('today.intervals.title')}
        rows={listRunningIntervals(events, fieldsById, nowMs)}
        renderRow={renderInterval}
      />
      <RowsCard
        title={t('today.colleagues')}
        rows={listColleagueEvents(events, uid, nowMs)}
        renderRow={(row) => <EventRow key={row.id} hasDate event={row} {...getRowProps(row)} />}
      />
      {digest.isLoading ? <LoadingState /> : null}
    </>
  );
}
