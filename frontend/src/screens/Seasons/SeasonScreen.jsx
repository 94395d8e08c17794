import {
  findFarmYear,
  getSeasonId,
  getSeasonRecord,
  isSeasonActive,
  parseSeasonId,
  seasonFormSchema,
} from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import SyncFailurePanel from '../Sync/SyncFailurePanel';
import withField from '../withField';
import SeasonDetails from './SeasonDetails';
import SeasonForm from './SeasonForm';

function SeasonEditor({ navigation, field, base }) {
  const { t } = useTranslation();
  const { saveSeason } = useRecordActions(field);
  const { harvestYear, sequence } = parseSeasonId(base.id);
  const secondRecord = getSeasonRecord(field, getSeasonId(field.id, harvestYear, 2));
  const nextSeasonIdRef = useRef(null);
  const form = useFormik({
    initialValues: { crop: '', variety: '', sownOn: '', ...base },
    validationSchema: seasonFormSchema,
    async onSubmit(values, { setStatus }) {
      try {
        await saveSeason(values, base);
        leaveScreen(nextSeasonIdRef.current);
      } catch (error) {
        setStatus(error);
      }
    },
  });
  const allowLeave = useDiscardGuard(form.dirty);
  const confirmAndDelete = useConfirmedDeletion('seasons.delete', () => saveSeason(null, base));

  function leaveScreen(seasonId) {
    allowLeave();
    if (seasonId) navigation.replace('Season', { fieldId: field.id, seasonId });
    else if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm(nextSeasonId) {
    nextSeasonIdRef.current = nextSeasonId;
    form.handleSubmit();
  }

  async function deleteSeason() {
    const name = t('seasons.title', { crop: base.crop, harvestYear });
    if (await confirmAndDelete({ name })) leaveScreen();
  }

  const footer = (
    <>
      <ErrorBanner error={form.status} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={() => submitForm()} />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <SectionTitle>
        {t(sequence > 1 ? 'seasons.form.secondHeading' : 'seasons.form.heading', { harvestYear })}
      </SectionTitle>
      <SyncFailurePanel recordId={base.id} />
      <FormikProvider value={form}>
        <SeasonForm />
      </FormikProvider>
      {sequence === 1 && !isSeasonActive(secondRecord) ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('seasons.form.addSecond')}
          isDisabled={form.isSubmitting}
          onPress={() => submitForm(secondRecord.id)}
        />
      ) : null}
      {isSeasonActive(base) ? (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={deleteSeason}
        />
      ) : null}
    </ScrollScreen>
  );
}

/** The record that the form opens on. A deleted season opens empty. */
function readBase(field, seasonId) {
  const { harvestYear = findFarmYear([field], Date.now()), sequence } =
    parseSeasonId(seasonId) ?? {};
  const record = getSeasonRecord(field, getSeasonId(field.id, harvestYear, sequence));
  const { id, fieldId, updatedAt, deleted } = record;
  return deleted ? { id, fieldId, updatedAt, deleted } : record;
}

function SeasonScreen({ navigation, route, field, isOwner }) {
  const { t } = useTranslation();
  const [base] = useState(() => readBase(field, route.params.seasonId));
  if (isOwner) {
    return <SeasonEditor navigation={navigation} field={field} base={base} />;
  }
  return (
    <ScrollScreen>
      <Card
        title={t('seasons.title', {
          crop: base.crop ?? t('seasons.noCrop'),
          ...parseSeasonId(base.id),
        })}
      >
        <SeasonDetails season={field.seasons.find(({ id }) => id === base.id) ?? base} />
      </Card>
      <Banner icon="lock-closed" message={t('seasons.ownerOnly')} />
    </ScrollScreen>
  );
}

export default withField(SeasonScreen, { isEditor: true });
