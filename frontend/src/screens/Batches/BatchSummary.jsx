import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { needsUser } from './BatchFileRow';

const countFields = (jobs) => new Set(jobs.map(({ field }) => field)).size;

/** The figures are those of the first stage that has any jobs. */
function findStage(jobs) {
  const stages = [
    ['selected', jobs.filter(({ isSelected }) => isSelected)],
    ['imported', jobs.filter(({ status }) => status === 'imported')],
    [jobs.some(({ isPending }) => isPending) ? 'found' : 'existing', jobs],
  ];
  return stages.find(([, stageJobs]) => stageJobs.length > 0) ?? ['empty', []];
}

export default function BatchSummary({ table: { fileName, files }, jobs }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const [stage, stageJobs] = findStage(jobs);
  const harvests = stageJobs.filter(({ operationType }) => operationType === 'harvest');
  const massTonnes = sum(harvests, ({ totals }) => totals?.amount);
  const areaHa = sum(stageJobs, ({ totals }) => totals?.areaHa);
  const joinTexts = (texts) => texts.filter(Boolean).join(' · ');
  const figures = joinTexts([
    massTonnes > 0 && formatQuantity(massTonnes, 't', massTonnes < 1000 ? 1 : 0),
    areaHa > 0 && formatQuantity(areaHa, 'ha', areaHa < 10 ? 2 : 1),
  ]);
  const counts = joinTexts([
    t('batches.jobCount', { count: stageJobs.length }),
    t('fields.totalCount', { count: countFields(stageJobs) }),
  ]);
  const notes = joinTexts(
    Object.entries({
      newFields: countFields(stageJobs.filter(({ field }) => !field.id)),
      existing:
        stage === 'existing' ? 0 : jobs.filter(({ status }) => status === 'existing').length,
      waiting: files.filter(needsUser).length,
      failed: files.filter(({ status }) => status === 'failed').length,
    }).map(([key, count]) => count > 0 && t(`batches.notes.${key}`, { count })),
  );

  return (
    <View testID="batch-summary" role="status" style={styles.card}>
      <AppText variant="label" color={COLORS.tint} numberOfLines={2}>
        {t(`batches.stages.${stage}`)} · {fileName}
      </AppText>
      {stageJobs.length > 0 ? (
        <AppText variant="heading" color={COLORS.lime}>
          {figures || counts}
        </AppText>
      ) : null}
      {figures ? (
        <AppText variant="strong" color={COLORS.onPrimary}>
          {counts}
        </AppText>
      ) : null}
      {notes ? (
        <AppText variant="secondary" color={COLORS.tint}>
          {notes}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.card,
    backgroundColor: COLORS.header,
  },
});
