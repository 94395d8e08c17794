import { ENTRY_CATEGORIES, MAX_ENTRY_TEXT_LENGTH } from '@barazda/core';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ChoicePicker from '../../components/ChoicePicker';
import DateTimeField from '../../components/DateTimeField';
import FormTextField from '../../components/FormTextField';
import ScrollScreen from '../../components/ScrollScreen';
import { hasTreatment, isPlanned } from '../../hooks/records/entryFormValues';
import { useEntryForm } from '../../hooks/records/useEntryForm';
import JobTypePicker from '../Jobs/JobTypePicker';
import PlanFields from '../Jobs/PlanFields';
import TreatmentFields from '../Jobs/TreatmentFields';
import EntryLinkField from './EntryLinkField';
import EntryPhotoField from './EntryPhotoField';
import HarvestFields from './HarvestFields';
import SaveFooter from './SaveFooter';
import TreatedAreaField from './TreatedAreaField';
import TreatedCropFields from './TreatedCropFields';
import { CATEGORY_ICONS } from './eventPresentation';

const LENGTH_HINT_THRESHOLD = 0.9 * MAX_ENTRY_TEXT_LENGTH;

export default function EntryForm(formOptions) {
  const { t } = useTranslation();
  const { field, base, draft, params } = formOptions;
  const isOpenedForWeighing = params.category === 'harvest';
  const { formik, place, link, changeLink, photoPicker, ...form } = useEntryForm(formOptions);
  const { values, errors, submitCount, setFieldValue } = formik;
  const isTreatment = hasTreatment(values, base);
  const isPlan = isPlanned(values, base);
  const getError = (name) =>
    submitCount > 0 && errors[name] ? t(`errors.${errors[name]}`) : undefined;

  const linkField = (
    <EntryLinkField
      place={place}
      link={link}
      gpsPosition={form.gpsPosition}
      error={getError('link')}
      onChange={changeLink}
    />
  );
  const footer = (
    <SaveFooter
      error={form.saveError}
      isPlan={isPlan}
      isLoading={form.isSaving}
      isDisabled={photoPicker.isPending}
    />
  );

  return (
    <FormikProvider value={formik}>
      <ScrollScreen footer={footer}>
        {draft ? (
          <Banner
            message={t('records.editor.draftRestored')}
            actionLabel={t('records.editor.discardDraft')}
            onAction={form.discardDraft}
          />
        ) : null}
        {base?.jobId ? null : (
          <ChoicePicker
            label={t('records.editor.category')}
            options={ENTRY_CATEGORIES.map((value) => ({
              value,
              icon: CATEGORY_ICONS[value],
              label: t(`records.categories.${value}`),
            }))}
            value={values.category}
            onChange={(category) => setFieldValue('category', category)}
          />
        )}
        {values.category === 'treatment' ? <JobTypePicker category="treatment" /> : null}
        {values.category === 'harvest' ? <HarvestFields autoFocus={isOpenedForWeighing} /> : null}
        <FormTextField
          name="text"
          multiline
          autoFocus={!base && !draft && !isOpenedForWeighing}
          label={t('records.editor.text')}
          placeholder={t(`records.editor.placeholders.${values.category}`)}
          hint={
            values.text.length > LENGTH_HINT_THRESHOLD
              ? `${values.text.length} / ${MAX_ENTRY_TEXT_LENGTH}`
              : undefined
          }
        />
        {isTreatment ? (
          <TreatmentFields fieldId={field.id}>
            {linkField}
            <TreatedAreaField place={place} link={link} onChangeLink={changeLink} />
            <TreatedCropFields field={field} />
          </TreatmentFields>
        ) : null}
        <EntryPhotoField
          event={base}
          value={values.photoBase64}
          picker={photoPicker}
          onRemove={() => setFieldValue('photoBase64', null)}
        />
        <DateTimeField
          label={t('records.editor.occurredAt')}
          value={values.occurredAt}
          timeZone={field.timeZone}
          error={getError('occurredAt')}
          onChange={(occurredAt) => setFieldValue('occurredAt', occurredAt)}
        />
        {isPlan ? <PlanFields fieldIds={[field.id]} /> : null}
        {isTreatment ? null : linkField}
      </ScrollScreen>
    </FormikProvider>
  );
}
