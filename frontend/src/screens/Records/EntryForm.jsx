import { ENTRY_CATEGORIES, MAX_ENTRY_TEXT_LENGTH } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import DateTimeField from '../../components/DateTimeField';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import ScrollScreen from '../../components/ScrollScreen';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { usePositionInField } from '../../hooks/records/usePositionInField';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import TreatmentFields from './TreatmentFields';
import EntryLinkField from './EntryLinkField';
import EntryPhotoField from './EntryPhotoField';
import {
  createEntryFormValues,
  getInitialLink,
  parseEntryFormValues,
  validateEntryFormValues,
} from './entryFormValues';
import { CATEGORY_ICONS } from './eventPresentation';

const LENGTH_HINT_THRESHOLD = 0.9 * MAX_ENTRY_TEXT_LENGTH;

/** The link that applies until the user chooses one: the given one, else the cell they stand in. */
function useDefaultLink({ field, grid, event, params }) {
  const [initialLink] = useState(() => getInitialLink({ grid, event, params }));
  const position = usePositionInField(field, !initialLink);
  return useMemo(
    () =>
      initialLink ?? (position ? { type: 'cell', position, isFromGps: true } : { type: 'field' }),
    [initialLink, position],
  );
}

export default function EntryForm({ field, grid, event, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialog();
  const { network, photos } = useServices();
  const preferences = usePreferences();
  const { markers } = useMarkers(field.id);
  const { saveEntry } = useRecordActions(field);
  const defaultLink = useDefaultLink({ field, grid, event, params });
  const [initialValues] = useState(() =>
    createEntryFormValues({ field, event, params, preferences }),
  );

  const formik = useFormik({
    initialValues,
    validate: (formValues) => validateEntryFormValues(formValues, event),
    onSubmit: (formValues) =>
      saving.mutate(parseEntryFormValues({ ...formValues, link }, grid, marker)),
  });
  const { values, errors, submitCount, setFieldValue } = formik;
  const link = values.link ?? defaultLink;
  const marker = markers.find(({ id }) => id === link.markerId);
  const allowLeave = useDiscardGuard(formik.dirty);

  const saving = useMutation({
    mutationFn: (draft) => saveEntry(draft, event),
    onSuccess() {
      showToast(t(network.isOnline() ? 'records.editor.saved' : 'records.editor.savedOffline'));
      allowLeave();
      navigation.goBack();
    },
    onError: () => formik.setSubmitting(false),
  });
  const photoPicker = useMutation({
    mutationFn: (origin) => photos.pickPhoto(origin),
    onSuccess: (photoBase64) => photoBase64 && setFieldValue('photoBase64', photoBase64),
  });
  const changeLink = useCallback((newLink) => setFieldValue('link', newLink), [setFieldValue]);
  const getError = (name) =>
    submitCount > 0 && errors[name] ? t(`errors.${errors[name]}`) : undefined;

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      {submitCount > 0 && !formik.isValid ? (
        <Banner tone="warning" message={t('records.editor.checkFields')} />
      ) : null}
      <Button
        label={t('common.save')}
        icon="checkmark"
        isLoading={formik.isSubmitting}
        isDisabled={photoPicker.isPending}
        onPress={formik.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={formik}>
      <ScrollScreen footer={footer}>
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
        <FormTextField
          name="text"
          multiline
          autoFocus={!event}
          label={t('records.editor.text')}
          placeholder={t(`records.editor.placeholders.${values.category}`)}
          hint={
            values.text.length > LENGTH_HINT_THRESHOLD
              ? `${values.text.length} / ${MAX_ENTRY_TEXT_LENGTH}`
              : undefined
          }
        />
        {values.category === 'treatment' ? <TreatmentFields field={field} marker={marker} /> : null}
        <EntryPhotoField
          event={event}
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
        <EntryLinkField
          field={field}
          grid={grid}
          markers={markers}
          link={link}
          defaultLink={defaultLink}
          error={getError('link')}
          onChange={changeLink}
        />
      </ScrollScreen>
    </FormikProvider>
  );
}
