import { FormikProvider } from 'formik';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import DateTimeField from '../../components/DateTimeField';
import EmptyState from '../../components/EmptyState';
import FormTextField from '../../components/FormTextField';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import CropField from '../../components/seasons/CropField';
import { useJob } from '../../hooks/jobs/useJob';
import { useJobForm } from '../../hooks/jobs/useJobForm';
import { useRestoredDraft } from '../../hooks/records/useEntryDraft';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import FarmLoader from '../Fields/FarmLoader';
import FieldPicker from '../Fields/FieldPicker';
import SaveFooter from '../Records/SaveFooter';
import { JobOfflineBanner, MissingJob } from './JobStates';
import JobTypePicker from './JobTypePicker';
import PlanFields from './PlanFields';
import TreatmentFields from './TreatmentFields';

function JobForm({ job, ...formOptions }) {
  const { t } = useTranslation();
  const { formik, fields, areaHa, isPlan, ...form } = useJobForm(formOptions);
  const { values, errors, submitCount, setFieldValue } = formik;
  const getError = (name) =>
    submitCount > 0 && errors[name] ? t(`errors.${errors[name]}`) : undefined;
  const firstField = fields.find(({ id }) => values.fieldIds.includes(id)) ?? fields[0];
  if (!firstField)
    return (
      <EmptyState icon="map-outline" title={t('jobs.noFields')} hint={t('jobs.noFieldsHint')} />
    );

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        contentStyle={COLUMNS_PAGE_STYLE}
        footer={<SaveFooter error={form.saveError} isPlan={isPlan} isLoading={form.isSaving} />}
      >
        <JobOfflineBanner job={job} />
        {formOptions.draft ? (
          <Banner
            message={t('jobs.draftRestored')}
            actionLabel={t('records.editor.discardDraft')}
            onAction={form.discardDraft}
          />
        ) : null}
        <Columns>
          <>
            <JobTypePicker />
            <FieldPicker
              hasMap
              label={t('jobs.fields')}
              fields={fields}
              selectedIds={values.fieldIds}
              error={getError('fieldIds')}
              onChange={(fieldIds) => setFieldValue('fieldIds', fieldIds)}
            />
            <DateTimeField
              label={t('records.editor.occurredAt')}
              value={values.occurredAt}
              timeZone={firstField.timeZone}
              error={getError('occurredAt')}
              onChange={(occurredAt) => setFieldValue('occurredAt', occurredAt)}
            />
            {isPlan ? <PlanFields fieldIds={values.fieldIds} /> : null}
            {values.treatment.jobType === 'sowing' ? <CropField name="treatment.crop" /> : null}
          </>
          <>
            <TreatmentFields fieldId={firstField.id} areaHa={areaHa} />
            <FormTextField name="text" multiline label={t('records.editor.text')} />
          </>
        </Columns>
      </ScrollScreen>
    </FormikProvider>
  );
}

function JobEditor({ jobId, fieldId, records }) {
  const params = useMemo(() => ({ jobId, records }), [jobId, records]);
  const { draft, reloadDraft } = useRestoredDraft(params);
  const job = useJob(jobId);
  // The form outlives a deletion of the job, and its queries starting again.
  const [hasOpened, setHasOpened] = useState(!jobId);
  const collectionName = records !== 'events' && job.editable.plans.length > 0 ? 'plans' : 'events';
  if (!hasOpened && !job.isLoading && (draft || job.editable[collectionName].length > 0))
    setHasOpened(true);

  if (draft === undefined) return <LoadingState />;
  if (!hasOpened) return <MissingJob job={job} />;
  return (
    <JobForm
      key={draft ? 'restored' : 'new'}
      job={job}
      params={params}
      fieldId={fieldId}
      collectionName={jobId && collectionName}
      records={job.editable[collectionName]}
      draft={draft}
      onDraftDiscarded={reloadDraft}
    />
  );
}

/**
 * A new job, optionally starting with `fieldId`, or the job `jobId`: its open plans if the user may
 * edit any, and otherwise, or with `records=events`, its entries.
 */
export default function JobEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const isEdit = Boolean(params?.jobId);
  useLayoutEffect(() => {
    if (isEdit) navigation.setOptions({ title: t('jobs.editTitle') });
  }, [navigation, isEdit, t]);
  return <FarmLoader>{() => <JobEditor {...params} />}</FarmLoader>;
}
