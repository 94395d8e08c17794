import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { COLORS } from '../../constants/theme';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';

export default function DiscardTrackButton({ lengthM, onDiscard }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDistance } = useFormatters();

  async function confirmAndDiscardTrack() {
    const isConfirmed = await confirm({
      title: t('boundaryWalk.discardTitle'),
      message: t('boundaryWalk.discardMessage', { distance: formatDistance(lengthM) }),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <IconButton
      icon="trash-outline"
      color={COLORS.error}
      label={t('boundaryWalk.discard')}
      onPress={confirmAndDiscardTrack}
    />
  );
}
