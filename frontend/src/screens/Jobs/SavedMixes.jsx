import { TREATMENT_LIMITS, formatProductNames } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { applyMix, parseMixFormValues } from '../../hooks/records/treatmentFormValues';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useRecords } from '../../hooks/records/useRecords';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';

const sortByName = (mixes) => sort(mixes, (first, second) => first.name.localeCompare(second.name));
const useMixes = () => useRecords({ collectionName: 'mixes', selectRecords: sortByName }).records;

/** The user's saved mixes of `jobType`. Choosing one fills in the treatment form. */
export function MixChips({ jobType }) {
  const { t } = useTranslation();
  const [values, changeValues] = useTreatmentValues();
  const [mixId, setMixId] = useState(null);
  const mixes = useMixes().filter(({ treatment }) => treatment.jobType === jobType);
  if (mixes.length === 0) return null;

  function selectMix(selectedId) {
    setMixId(selectedId);
    changeValues(applyMix(values, mixes.find(({ id }) => id === selectedId).treatment));
  }

  return (
    <ChoicePicker
      label={t('jobs.mixes.title')}
      options={mixes.map(({ id, name, treatment }) => ({
        value: id,
        label: name,
        subtitle: formatProductNames(treatment),
        icon: 'bookmark-outline',
      }))}
      value={mixId}
      onChange={selectMix}
    />
  );
}

/** Opens a sheet that saves the form's products under a name, and deletes earlier mixes. */
export function SaveMixButton() {
  const { t } = useTranslation();
  const [values] = useTreatmentValues();
  const mixes = useMixes();
  const { saveRecord, deleteRecord } = useRecordActions();
  const confirmAndDeleteMix = useConfirmedDeletion('jobs.mixes.deletion', (mix) =>
    deleteRecord('mixes', mix),
  );
  // Null while the sheet is closed.
  const [name, setName] = useState(null);
  const closeSheet = () => setName(null);
  const treatment = parseMixFormValues(values);
  const productNames = formatProductNames(treatment);
  const saving = useMutation({
    mutationFn: () =>
      saveRecord(
        'mixes',
        { name, treatment },
        mixes.find((mix) => mix.name === name.trim()),
      ),
    onSuccess: closeSheet,
  });

  function deleteMix(mix) {
    // The dialog waits for the sheet to close.
    closeSheet();
    confirmAndDeleteMix(mix);
  }

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="bookmark-outline"
        label={t('jobs.mixes.save')}
        isDisabled={!productNames}
        onPress={() => setName(productNames.slice(0, TREATMENT_LIMITS.textLength))}
      />
      <Sheet isOpen={name !== null} title={t('jobs.mixes.title')} onClose={closeSheet}>
        <TextField
          label={t('jobs.mixes.name')}
          hint={t('jobs.mixes.hint')}
          value={name ?? ''}
          selectTextOnFocus
          onChangeText={setName}
        />
        <ErrorBanner error={saving.error} />
        <Button
          label={t('jobs.mixes.confirm')}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
        {mixes.map((mix) => (
          <ListRow
            key={mix.id}
            title={mix.name}
            subtitle={formatProductNames(mix.treatment)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('jobs.mixes.delete', { name: mix.name })}
                onPress={() => deleteMix(mix)}
              />
            }
          />
        ))}
      </Sheet>
    </>
  );
}
