import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Sheet from '../../components/Sheet';
import { useWebsiteUrl } from '../../hooks/account/useWebsiteUrl';
import { useDialog } from '../../hooks/useDialog';
import { useSession } from '../../hooks/useSession';

/** The app sends no e-mail, so the owner passes this message on. */
export default function InvitationMessageSheet({ emails, onClose }) {
  const { t } = useTranslation();
  const { user, services } = useSession();
  const { showToast } = useDialog();
  const getWebsiteUrl = useWebsiteUrl();
  const message = t('members.message.text', {
    count: emails.length,
    name: user.displayName,
    emails: emails.join(', '),
    url: getWebsiteUrl('register'),
  });
  const sharing = useMutation({
    mutationFn: () => services.shareText(message),
    onSuccess({ isCopied }) {
      onClose();
      if (isCopied) showToast(t('members.message.copied'));
    },
  });
  const isWeb = Platform.OS === 'web';
  return (
    <Sheet isOpen={emails.length > 0} title={t('members.message.title')} onClose={onClose}>
      <AppText variant="secondary">{t('members.message.hint')}</AppText>
      <Banner tone="neutral" icon="mail-outline">
        <AppText selectable>{message}</AppText>
      </Banner>
      <ErrorBanner error={sharing.error} />
      <Button
        icon={isWeb ? 'copy-outline' : 'share-outline'}
        label={t(isWeb ? 'members.message.copy' : 'members.message.send')}
        onPress={() => sharing.mutate()}
      />
    </Sheet>
  );
}
