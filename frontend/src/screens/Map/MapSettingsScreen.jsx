import { imagerySchema } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormTextField from '../../components/FormTextField';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useImagerySettings } from '../../hooks/map/useImagerySettings';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

const CREDIT_NAMES = ['imagery', 'borders', 'settlements'];

function CurrentSourceCard({ imagery, isUserSource, onRemove }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const configuredSource = isUserSource ? 'user' : 'deployment';

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: t('mapSettings.removeTitle'),
      message: t('mapSettings.removeMessage'),
      confirmLabel: t('mapSettings.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Card>
      <ListRow
        icon="earth"
        tone={imagery ? 'success' : 'neutral'}
        title={t(`mapSettings.source.${imagery ? configuredSource : 'none'}`)}
        subtitle={imagery ? imagery.attribution : t('mapSettings.noSourceHint')}
      />
      {isUserSource ? (
        <Button
          variant="danger"
          isCompact
          label={t('mapSettings.remove')}
          onPress={confirmAndRemove}
        />
      ) : null}
    </Card>
  );
}

function ImageryForm({ imagery, userImagery, setUserImagery, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const saving = useMutation({ mutationFn: (value) => setUserImagery(value) });
  const form = useFormik({
    initialValues: userImagery ?? { urlTemplate: '', attribution: '' },
    validationSchema: imagerySchema,
    onSubmit: async (values) => saveAndClose(imagerySchema.cast(values)),
  });
  const allowLeave = useDiscardGuard(form.dirty);

  function saveAndClose(value) {
    saving.mutate(value, {
      onSuccess() {
        allowLeave();
        showToast(t(value ? 'mapSettings.saved' : 'mapSettings.removed'));
        onClose();
      },
    });
  }

  const footer = (
    <>
      {saving.isError ? <Banner tone="error" message={t('errors.mapStorageFailed')} /> : null}
      <Button
        label={t('common.save')}
        isLoading={saving.isPending}
        onPress={() => form.handleSubmit()}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <ScrollScreen footer={footer}>
        <CurrentSourceCard
          imagery={imagery}
          isUserSource={Boolean(userImagery)}
          onRemove={() => saveAndClose(null)}
        />
        <Card title={t('mapSettings.formTitle')}>
          <AppText variant="secondary">{t('mapSettings.intro')}</AppText>
          <FormTextField
            name="urlTemplate"
            label={t('mapSettings.urlTemplate')}
            hint={t('mapSettings.urlTemplateHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            name="attribution"
            label={t('mapSettings.attribution')}
            hint={t('mapSettings.attributionHint')}
          />
        </Card>
        <Card title={t('mapSettings.credits.title')}>
          <AppText variant="secondary">
            {CREDIT_NAMES.map((name) => t(`mapSettings.credits.${name}`)).join('\n')}
          </AppText>
        </Card>
      </ScrollScreen>
    </FormikProvider>
  );
}

export default function MapSettingsScreen({ navigation }) {
  const { isLoaded, ...settings } = useImagerySettings();
  return isLoaded ? <ImageryForm {...settings} onClose={navigation.goBack} /> : <LoadingState />;
}
