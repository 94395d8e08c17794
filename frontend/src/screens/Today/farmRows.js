import { sortFields } from '../../utils/sortFields';

const MAX_NAME_COUNT = 2;

/** Names `fields` in one line. `fieldCount` is the number of all the user's fields. */
export function describeFields(t, fields, fieldCount) {
  const names = fields
    .slice(0, MAX_NAME_COUNT)
    .map((field) => field.name)
    .join(', ');
  if (fields.length <= MAX_NAME_COUNT) return names;
  return fields.length === fieldCount
    ? t('today.allFields')
    : t('today.someFields', { names, count: fields.length - MAX_NAME_COUNT });
}

/** The `subtitle` and `timeZone` for a row of `groupByJob`. */
export function getFarmRowProps(t, { fieldIds }, fieldsById) {
  const fields = fieldIds.map((fieldId) => fieldsById.get(fieldId));
  return {
    subtitle: describeFields(t, sortFields(fields, {}), fieldsById.size),
    timeZone: fields[0].timeZone,
  };
}
