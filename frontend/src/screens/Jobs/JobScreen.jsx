import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import ScrollScreen from '../../components/ScrollScreen';
import { SPACING } from '../../constants/theme';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { useJob, useJobWrites } from '../../hooks/jobs/useJob';
import { usePlanCompletion } from '../../hooks/jobs/usePlanCompletion';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import FarmLoader from '../Fields/FarmLoader';
import { DoneFieldsCard, OpenFieldsCard } from './JobFieldCards';
import { JobOfflineBanner, MissingJob } from './JobStates';
import JobSummaryCard from './JobSummaryCard';

const WIDE_CONTENT_WIDTH = 1100;

/** Edit and Delete apply to the open plans or, without any that the user may change, to the entries. */
function JobActions({ jobId, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useJobWrites();
  const collectionName = job.editable.plans.length > 0 ? 'plans' : 'events';
  const listDeletions = (name, records) =>
    records.map((base) => ({ collectionName: name, fieldId: base.fieldId, content: null, base }));
  const confirmAndDelete = useConfirmedDeletion(`jobs.deletion.${collectionName}`, () =>
    deletion.mutateAsync([
      // A plan would open again once its entry is gone.
      ...listDeletions('plans', collectionName === 'events' ? job.plans.filter(job.canModify) : []),
      ...listDeletions(collectionName, job.editable[collectionName]),
    ]),
  );
  if (job.editable[collectionName].length === 0) return null;

  return (
    <View style={styles.actions}>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        isDisabled={job.isLoading || deletion.isPending}
        onPress={async () => (await confirmAndDelete({})) && navigation.goBack()}
        style={styles.column}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('JobEditor', { jobId })}
        style={styles.column}
      />
    </View>
  );
}

function Job({ jobId }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const job = useJob(jobId);
  const completion = usePlanCompletion(job);
  if (job.openPlans.length + job.entries.length === 0) return <MissingJob job={job} />;

  const checkedCount = completion.checkedPlans.length;
  const footer = (
    <>
      <ErrorBanner error={completion.error} />
      <Button
        icon="checkmark"
        label={t('jobs.plan.markDone', { count: checkedCount })}
        isLoading={completion.isSaving}
        isDisabled={checkedCount === 0 || completion.isInFuture}
        onPress={completion.markDone}
      />
    </>
  );
  const sectionStyle = [styles.section, isWide && styles.column];

  return (
    <ScrollScreen
      footer={completion.plans.length > 0 ? footer : null}
      contentStyle={isWide && styles.wideContent}
      tabIndex={0}
    >
      <View style={sectionStyle}>
        <JobOfflineBanner job={job} />
        <JobSummaryCard job={job} />
        <JobActions jobId={jobId} job={job} />
      </View>
      <View style={sectionStyle}>
        {job.openPlans.length > 0 ? <OpenFieldsCard job={job} completion={completion} /> : null}
        {job.entries.length > 0 ? <DoneFieldsCard job={job} /> : null}
      </View>
    </ScrollScreen>
  );
}

export default function JobScreen({ route }) {
  const jobId = route.params?.jobId;
  return <FarmLoader>{() => <Job key={jobId} jobId={jobId} />}</FarmLoader>;
}

const styles = StyleSheet.create({
  wideContent: { flexDirection: 'row', maxWidth: WIDE_CONTENT_WIDTH },
  section: { gap: SPACING.page },
  column: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.small },
});
