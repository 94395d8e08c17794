import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ProgressBar from '../../components/ProgressBar';
import { STORAGE_LIMITS } from '../../constants/storage';
import { useStorageUsage } from '../../hooks/storage/useStorageUsage';
import { useDialog } from '../../hooks/useDialog';

export default function UsageCard({ saver, maxByteCount }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { share, text, formatSize, measureUsage } = useStorageUsage();
  const onSettled = () => measureUsage();
  const limiting = useMutation({ mutationFn: saver.changeSettings, onSettled });
  const clearing = useMutation({ mutationFn: saver.clearSavedData, onSettled });

  async function confirmAndClear() {
    const isConfirmed = await confirm({
      title: t('storage.clear.title'),
      message: t('storage.clear.message'),
      confirmLabel: t('storage.clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) clearing.mutate();
  }

  return (
    <Card title={t('storage.space')}>
      <ProgressBar label={text} progress={share} />
      <ChoicePicker
        label={t('storage.limit')}
        options={STORAGE_LIMITS.map((value) => ({ value, label: formatSize(value) }))}
        value={maxByteCount}
        onChange={(value) => limiting.mutate({ maxByteCount: value })}
      />
      <Button
        isCompact
        variant="danger"
        label={t('storage.clear.action')}
        isLoading={clearing.isPending}
        onPress={confirmAndClear}
      />
    </Card>
  );
}
