import { getSharedContent, removeDuplicateEntries } from '@barazda/core';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import { useAssigneeName } from '../../hooks/jobs/useAssignees';
import { useFormatters } from '../../hooks/useFormatters';
import { getEventIcon, getEventTitle } from '../Records/eventPresentation';
import TreatmentDetails from './TreatmentDetails';

function PlanRows({ plan, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const assigneeName = useAssigneeName(plan);
  return (
    <>
      <DetailRow
        label={t('jobs.plan.plannedFor')}
        value={formatDateTime(plan.occurredAt, timeZone)}
      />
      <DetailRow label={t('jobs.plan.assignee')} value={assigneeName} />
    </>
  );
}

/** What remains of a job with its product totals or, once nothing does, what was done. */
export default function JobSummaryCard({ job: { openPlans, entries, fieldsById } }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const isPlanned = openPlans.length > 0;
  const records = isPlanned ? openPlans : removeDuplicateEntries(entries);
  const [record] = records;
  const content = getSharedContent(record);
  const treatments = records.map(({ treatment }) => treatment ?? {});
  const areaHa = sum(treatments, (treatment) => treatment.areaHa);

  return (
    <Card>
      <ListRow
        icon={getEventIcon(content)}
        title={getEventTitle(t, content)}
        subtitle={t(areaHa > 0 ? 'jobs.fieldSummary' : 'results.fieldCount', {
          count: records.length,
          area: formatArea(areaHa),
        })}
        trailing={
          <Badge
            tone={isPlanned ? 'info' : 'success'}
            label={t(isPlanned ? 'jobs.status.planned' : 'jobs.status.done')}
          />
        }
      />
      {isPlanned ? (
        <PlanRows plan={record} timeZone={fieldsById.get(record.fieldId).timeZone} />
      ) : null}
      {record.text ? <AppText selectable>{record.text}</AppText> : null}
      <TreatmentDetails treatment={content.treatment} treatments={treatments} />
    </Card>
  );
}
