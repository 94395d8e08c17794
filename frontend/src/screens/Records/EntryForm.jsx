import { ENTRY_CATEGORIES, MAX_ENTRY_TEXT_LENGTH } from '@barazda/core';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import DateTimeField from '../../components/DateTimeField';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import ScrollScreen from '../../components/ScrollScreen';
import { useEntryForm } from '../../hooks/records/useEntryForm';
import EntryLinkField from './EntryLinkField';
import EntryPhotoField from './EntryPhotoField';
import HarvestFields from './HarvestFields';
import TreatedAreaField from './TreatedAreaField';
import TreatmentFields from './TreatmentFields';
import { CATEGORY_ICONS } from './eventPresentation';

const LENGTH_HINT_THRESHOLD = 0.9 * MAX_ENTRY_TEXT_LENGTH;

export default function EntryForm(formOptions) {
  const { t } = useTranslation();
  const { field, base, draft, params } = formOptions;
  const isOpenedForWeighing = params.category === 'harvest';
  const { formik, place, link, changeLink, photoPicker, ...form } = useEntryForm(formOptions);
  const { values, errors, submitCount, setFieldValue } = formik;
  const isTreatment = values.category === 'treatment';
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
    <>
      <ErrorBanner error={form.saveError} />
      {submitCount > 0 && !formik.isValid ? (
        <Banner tone="warning" message={t('records.editor.checkFields')} />
      ) : null}
      <Button
        label={t('common.save')}
        icon="checkmark"
        isLoading={form.isSaving}
        isDisabled={photoPicker.isPending}
        onPress={formik.submitForm}
      />
    </>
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
          <TreatmentFields field={field}>
            {linkField}
            <TreatedAreaField place={place} link={link} onChangeLink={changeLink} />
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
        {isTreatment ? null : linkField}
      </ScrollScreen>
    </FormikProvider>
  );
}
