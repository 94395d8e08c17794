import { computeRecordChanges, pickRecordValues, setRecordValues } from '../records/index.js';
import { findEppoCode, findSeason } from '../seasons/index.js';
import { getDayKey } from '../time/index.js';
import { getJobType } from './jobTypes.js';
import { PRODUCT_KEYS } from './products.js';

const PRODUCT_CHANGE_KEYS = [...PRODUCT_KEYS, 'extraProducts'].map((key) => `treatment.${key}`);

/** What a job's entry or plan has in common with those of the job's other fields. */
export function getSharedContent(record) {
  const { category, occurredAt, text, assigneeId } = record;
  const { areaHa, crop, eppoCode, ...treatment } = record.treatment ?? {};
  const jobType = getJobType(record);
  return {
    category,
    occurredAt,
    text,
    assigneeId,
    treatment: { ...treatment, jobType, ...(jobType === 'sowing' && { crop, eppoCode }) },
  };
}

/** The field's hectares as the app shows them, which is the area that a job records. */
export const roundFieldArea = ({ areaHa }) => Number(areaHa.toFixed(2));

/** `content` with the area of `field` and its crop of that day, unless it has its own or a place. */
export function addFieldValues(field, content) {
  const dayKey = getDayKey(content.occurredAt, field.timeZone);
  const crop = content.treatment?.crop ?? findSeason(field, { dayKey }).season?.crop;
  const fieldValues = {
    areaHa: content.position ? undefined : roundFieldArea(field),
    crop,
    eppoCode: crop && findEppoCode(crop),
  };
  return { ...content, treatment: { ...fieldValues, ...content.treatment } };
}

/**
 * The writes that give a job the shared `content` on exactly `fields`, as `{ fieldId, content, base }`
 * with null `content` for a deletion. `records` are the job's, and its form opened on `template`. They
 * receive only the keys that the user changed, so each keeps its own area, time and corrections.
 */
export function listJobWrites(collectionName, { template, records, fields, content }) {
  const changes =
    template && computeRecordChanges(collectionName, getSharedContent(template), content);

  function applyChanges(record) {
    // A dose must not pass to a product that was replaced on one field.
    const needsAllProducts =
      record.treatment?.product !== template.treatment?.product &&
      PRODUCT_CHANGE_KEYS.some((key) => key in changes);
    const productChanges = needsAllProducts && pickRecordValues(content, PRODUCT_CHANGE_KEYS);
    return setRecordValues(record, { ...changes, ...productChanges });
  }

  const isSelected = ({ fieldId }) => fields.some(({ id }) => id === fieldId);
  const newFields = fields.filter(({ id }) => !records.some(({ fieldId }) => fieldId === id));
  return [
    ...newFields.map((field) => ({ fieldId: field.id, content: addFieldValues(field, content) })),
    ...records.map((base) => ({
      fieldId: base.fieldId,
      content: isSelected(base) ? applyChanges(base) : null,
      base,
    })),
  ];
}
