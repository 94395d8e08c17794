import { difference } from 'd3-array';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ChoicePicker from '../../components/ChoicePicker';
import { useAssignees } from '../../hooks/jobs/useAssignees';

/** Says that the form is a plan for `fieldIds`, and asks who does it. */
export default function PlanFields({ fieldIds }) {
  const { t } = useTranslation();
  const [{ value: assigneeId = '' }, , { setValue }] = useField('assigneeId');
  const assignees = useAssignees();
  const assignee = assignees.find(({ userId }) => userId === assigneeId);
  const unsharedCount = difference(fieldIds, assignee?.fieldIds ?? fieldIds).size;
  return (
    <>
      <Banner icon="calendar" message={t('jobs.plan.notice')} />
      <ChoicePicker
        label={t('jobs.plan.assignee')}
        options={[
          { value: '', label: t('jobs.plan.anyone') },
          ...assignees.map(({ userId, name }) => ({ value: userId, label: name })),
        ]}
        value={assigneeId}
        onChange={(userId) => setValue(userId)}
      />
      {unsharedCount > 0 ? (
        <Banner
          tone="warning"
          message={t('jobs.plan.noAccess', { name: assignee.name, count: unsharedCount })}
        />
      ) : null}
    </>
  );
}
