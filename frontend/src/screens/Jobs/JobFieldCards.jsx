import { findSownSeason, removeDuplicateEntries } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import DateTimeField from '../../components/DateTimeField';
import ErrorBanner from '../../components/ErrorBanner';
import FieldOutline from '../../components/field/FieldOutline';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { useJobWrites } from '../../hooks/jobs/useJob';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../Records/eventPresentation';

function PlaceText({ plan }) {
  const { t } = useTranslation();
  const marker = useMarkers(plan.fieldId).markers.find(({ id }) => id === plan.markerId);
  return <AppText variant="label">{marker?.name ?? t('jobs.plan.partOfField')}</AppText>;
}

const getFieldRowProps = (field) => ({
  icon: <FieldOutline boundary={field.boundary} size={32} />,
  title: field.name,
});

/** The fields that are still planned. `completion` is the result of `usePlanCompletion`. */
export function OpenFieldsCard({ job, completion }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { plans, checkedPlans, checkPlans } = completion;

  return (
    <Card title={t('jobs.plan.remaining')}>
      {plans.length > 1 ? (
        <CheckboxRow
          title={t('fields.selectAll')}
          subtitle={t('jobs.plan.tickHint')}
          isChecked={checkedPlans.length === plans.length}
          onChange={(isChecked) => checkPlans(plans, isChecked)}
        />
      ) : null}
      {job.openPlans.map((plan) => {
        const checkboxProps = plans.includes(plan) && {
          isChecked: checkedPlans.includes(plan),
          onChange: (isChecked) => checkPlans([plan], isChecked),
        };
        const Row = checkboxProps ? CheckboxRow : ListRow;
        const { areaHa, crop } = plan.treatment ?? {};
        return (
          <Row
            key={plan.id}
            {...getFieldRowProps(job.fieldsById.get(plan.fieldId))}
            subtitle={joinParts([areaHa && formatArea(areaHa), crop])}
            {...checkboxProps}
          >
            {plan.position ? <PlaceText plan={plan} /> : null}
            <SyncBadge syncStatus={plan.syncStatus} style={styles.badge} />
          </Row>
        );
      })}
      {plans.length > 0 ? (
        <DateTimeField
          label={t('jobs.plan.startedAt')}
          value={completion.startedAt}
          timeZone={job.fieldsById.get(plans[0].fieldId).timeZone}
          error={completion.isInFuture ? t('errors.jobDoneInFuture') : undefined}
          onChange={completion.setStartedAt}
        />
      ) : null}
    </Card>
  );
}

/** The job's entries. A member's sowing does not change a season, so its owner is offered that here. */
export function DoneFieldsCard({ job: { entries, fieldsById } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const seasonSaving = useJobWrites();
  const countedEntries = removeDuplicateEntries(entries);
  const seasonWrites = countedEntries.flatMap(({ fieldId, ...entry }) => {
    const field = fieldsById.get(fieldId);
    const season = field.role === 'owner' && findSownSeason(field, entry);
    return season && !season.base.sownOn ? { ...season, fieldId, collectionName: 'seasons' } : [];
  });

  return (
    <Card title={t('jobs.status.done')}>
      {seasonWrites.length > 0 ? (
        <Banner
          message={t('jobs.seasons.missing', { count: seasonWrites.length })}
          actionLabel={t('jobs.seasons.add')}
          onAction={() => seasonSaving.mutate(seasonWrites)}
        />
      ) : null}
      <ErrorBanner error={seasonSaving.error} />
      {entries.map(({ id: eventId, fieldId, occurredAt, createdByName, syncStatus }) => (
        <ListRow
          key={eventId}
          {...getFieldRowProps(fieldsById.get(fieldId))}
          subtitle={joinParts([
            formatDateTime(occurredAt, fieldsById.get(fieldId).timeZone),
            createdByName,
          ])}
          onPress={() => navigation.navigate('EventDetail', { fieldId, eventId })}
        >
          {countedEntries.some(({ id }) => id === eventId) ? null : (
            <Badge tone="warning" label={t('jobs.status.duplicate')} style={styles.badge} />
          )}
          <SyncBadge syncStatus={syncStatus} style={styles.badge} />
        </ListRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
