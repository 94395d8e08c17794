import {
  JOB_TYPES,
  findEppoCode,
  getSharedContent,
  listJobWrites,
  roundFieldArea,
} from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { sum } from 'd3-array';
import { setIn, useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useFields } from '../fields/useFields';
import { isFutureTime } from '../records/entryFormValues';
import {
  createTreatmentFormValues,
  parseTreatmentFormValues,
  validateFormDetails,
} from '../records/treatmentFormValues';
import { useStoredDraft } from '../records/useEntryDraft';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePreferences } from '../usePreferences';
import { useServices } from '../useServices';
import { useJob, useJobWrites } from './useJob';

function createFormValues({ records }, fieldId, preferences) {
  const content = getSharedContent(records[0] ?? { category: 'treatment', occurredAt: Date.now() });
  return {
    fieldIds:
      records.length > 0 ? records.map((record) => record.fieldId) : [fieldId].filter(Boolean),
    occurredAt: content.occurredAt,
    text: content.text ?? '',
    assigneeId: content.assigneeId ?? '',
    treatment: createTreatmentFormValues(content.treatment, preferences),
  };
}

function parseFormValues({ treatment, ...values }) {
  return getSharedContent({
    ...values,
    category: JOB_TYPES[treatment.jobType].category,
    treatment: { ...parseTreatmentFormValues(treatment), eppoCode: findEppoCode(treatment.crop) },
  });
}

/**
 * The form of a new job, or of the `records` that the job `params.jobId` has in `collectionName`.
 * Its draft is kept until every record is queued, so an interrupted save can be finished.
 */
export function useJobForm({ params, fieldId, collectionName, records, draft, onDraftDiscarded }) {
  const navigation = useNavigation();
  const preferences = usePreferences();
  const { createUuid } = useServices();
  const [base] = useState(
    () => draft?.base ?? { jobId: params.jobId ?? createUuid(), collectionName, records },
  );
  const [initialValues] = useState(
    () => draft?.values ?? createFormValues(base, fieldId, preferences),
  );
  const { jobId } = base;

  const saving = useJobWrites({
    async onSuccess() {
      await closeDraft();
      allowLeave();
      if (params.jobId) navigation.goBack();
      else navigation.replace('Job', { jobId });
    },
  });
  // A new job has records only after an interrupted save.
  const job = useJob(params.jobId || draft || saving.isError ? jobId : null);
  const savedCollection =
    base.collectionName ?? ['plans', 'events'].find((name) => job.editable[name].length > 0);
  const getCollection = ({ occurredAt }) =>
    savedCollection ?? (isFutureTime(occurredAt) ? 'plans' : 'events');

  // A field where the job has a record that this form does not edit cannot get a second one.
  const editedRecords = [...base.records, ...(job.editable[savedCollection] ?? [])];
  const hasRecord = (list, field) => list.some((record) => record.fieldId === field.id);
  const fields = useFields().fields.filter(
    (field) =>
      field.canEdit &&
      (hasRecord(editedRecords, field) || !hasRecord([...job.plans, ...job.entries], field)),
  );
  const selectFields = ({ fieldIds }) => fields.filter(({ id }) => fieldIds.includes(id));

  function listWrites(values) {
    const name = getCollection(values);
    const selectedFields = selectFields(values);
    const listRecords = (field) => {
      const list =
        hasRecord(base.records, field) || !selectedFields.includes(field)
          ? base.records
          : editedRecords;
      return list.filter((record) => record.fieldId === field.id);
    };
    const writes = listJobWrites(name, {
      template: editedRecords[0],
      records: fields.flatMap(listRecords),
      fields: selectedFields,
      content: { ...parseFormValues(values), jobId },
    });
    return writes.map((write) => ({ ...write, collectionName: name }));
  }

  function validateValues(values) {
    const { occurredAt, text, treatment } = values;
    const errors = validateFormDetails({ category: 'other', occurredAt, text, treatment });
    if (selectFields(values).length === 0) errors.fieldIds = 'jobFieldsRequired';
    if (getCollection(values) === 'events' && isFutureTime(occurredAt))
      errors.occurredAt = 'jobDoneInFuture';
    const needsCrop = treatment.jobType === 'sowing' && !treatment.crop.trim();
    return needsCrop ? setIn(errors, 'treatment.crop', 'jobCropRequired') : errors;
  }

  const formik = useFormik({
    initialValues,
    validate: validateValues,
    async onSubmit(values) {
      await storeDraft();
      saving.mutate(listWrites(values));
    },
  });
  const { values } = formik;
  const isDirty = formik.dirty || Boolean(draft);
  const { storeDraft, closeDraft, discardDraft } = useStoredDraft(
    useMemo(() => ({ params, base, values }), [params, base, values]),
    isDirty,
  );
  const allowLeave = useDiscardGuard(isDirty, closeDraft);
  const getTreatedAreaHa = (field) =>
    base.records.find((record) => record.fieldId === field.id)?.treatment?.areaHa ??
    roundFieldArea(field);

  return {
    formik,
    fields,
    areaHa: sum(selectFields(values), getTreatedAreaHa),
    isPlan: getCollection(values) === 'plans',
    discardDraft: () => discardDraft(onDraftDiscarded),
    saveError: saving.error,
    isSaving: job.isLoading || formik.isSubmitting || saving.isPending || saving.isSuccess,
  };
}
