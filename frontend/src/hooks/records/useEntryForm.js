import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useMarkers } from '../markers/useMarkers';
import { useDialog } from '../useDialog';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFormatters } from '../useFormatters';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import {
  createEntryFormValues,
  isPlanned,
  parseEntryFormValues,
  validateEntryFormValues,
} from './entryFormValues';
import { changeEntryLink, getDefaultLink } from './entryLinks';
import { exceedsArea } from './treatmentFormValues';
import { useStoredDraft } from './useEntryDraft';
import { usePositionInField } from './usePositionInField';
import { useRecordActions } from './useRecordActions';

/** The form of a new entry, or of `base`, which must not change. `draft` is a restored form. */
export function useEntryForm({ field, grid, base, draft, params, onDraftDiscarded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { formatArea } = useFormatters();
  const { photos } = useSession().services;
  const preferences = usePreferences();
  const { markers } = useMarkers(field.id);
  const { saveEntry, savePlan } = useRecordActions(field);
  const place = useMemo(() => ({ field, grid, markers }), [field, grid, markers]);
  const [initialValues] = useState(
    () => draft?.values ?? createEntryFormValues({ field, grid, base, params, preferences }),
  );

  const formik = useFormik({
    initialValues,
    validate: (formValues) => validateEntryFormValues(formValues, base),
    async onSubmit(formValues) {
      const content = parseEntryFormValues({ ...formValues, link }, base, place);
      if (await confirmArea(content.treatment?.areaHa))
        saving.mutate({ content, isPlan: isPlanned(formValues, base) });
    },
  });
  const { values, setFieldValue, setValues } = formik;
  const currentPosition = usePositionInField(field, !draft && !initialValues.link);
  const gpsPosition = draft ? draft.gpsPosition : currentPosition;
  const link = useMemo(
    () => values.link ?? getDefaultLink(values.category, gpsPosition),
    [values.link, values.category, gpsPosition],
  );

  const photoPicker = useMutation({
    async mutationFn(origin) {
      // Android may end the app behind the picker. A browser opens one only during the tap.
      if (Platform.OS !== 'web') await storeDraft({ isPickingPhoto: true });
      return photos.pickPhoto(origin);
    },
    onSuccess: (photoBase64) => photoBase64 && setFieldValue('photoBase64', photoBase64),
  });
  const isPickingPhoto = photoPicker.isPending;
  const isDirty = formik.dirty || Boolean(draft);
  const { storeDraft, closeDraft, discardDraft } = useStoredDraft(
    useMemo(
      () => ({
        params: { fieldId: field.id, eventId: base?.id },
        field: { name: field.name, timeZone: field.timeZone },
        base,
        values,
        gpsPosition,
        isPickingPhoto,
      }),
      [field.id, field.name, field.timeZone, base, values, gpsPosition, isPickingPhoto],
    ),
    isDirty,
  );
  const allowLeave = useDiscardGuard(isDirty, closeDraft);

  const saving = useMutation({
    mutationFn: ({ content, isPlan }) => (isPlan ? savePlan(content) : saveEntry(content, base)),
    async onSuccess({ jobId }, { isPlan }) {
      await closeDraft();
      allowLeave();
      if (isPlan) navigation.replace('Job', { jobId });
      else navigation.goBack();
    },
  });

  async function confirmArea(areaHa) {
    const isUnchanged = areaHa === base?.treatment?.areaHa;
    if (isUnchanged || !exceedsArea(areaHa, field.areaHa, preferences.unitSystem)) return true;
    return confirm({
      title: t('records.area.confirmTitle', { area: formatArea(areaHa) }),
      message: t('records.area.exceedsField', { area: formatArea(field.areaHa) }),
      confirmLabel: t('records.area.saveAnyway'),
      cancelLabel: t('records.area.correct'),
    });
  }

  return {
    formik,
    place,
    link,
    gpsPosition,
    changeLink: useCallback(
      (newLink) => setValues((current) => changeEntryLink({ ...current, link }, newLink, place)),
      [setValues, link, place],
    ),
    photoPicker,
    discardDraft: () => discardDraft(onDraftDiscarded),
    saveError: saving.error,
    isSaving: formik.isSubmitting || saving.isPending || saving.isSuccess,
  };
}
