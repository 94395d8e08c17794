import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { COLORS, SPACING } from '../../constants/theme';
import { useAuth } from '../../hooks/account/useAuth';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Explains why sharing is unavailable. Renders nothing once the address is verified. */
export default function VerificationNotice() {
  const { t } = useTranslation();
  const { user, refreshUser, resendVerification } = useAuth();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const onError = (error) => showToast(getErrorMessage(error));
  const refresh = useMutation({
    mutationFn: refreshUser,
    onSuccess: ({ isEmailVerified }) =>
      showToast(
        isEmailVerified
          ? t('members.verification.done')
          : t('members.verification.stillUnverified'),
      ),
    onError,
  });
  const resend = useMutation({
    mutationFn: resendVerification,
    onSuccess: () => showToast(t('members.verification.resent')),
    onError,
  });
  if (!user || user.isEmailVerified) return null;

  const renderAction = (label, mutation) => (
    <Button
      isCompact
      variant="text"
      label={label}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
      style={styles.action}
    />
  );
  return (
    <Banner
      tone="warning"
      icon="mail-unread"
      title={t('members.verification.title')}
      message={t('members.verification.message', { email: user.email })}
    >
      <View style={styles.actions}>
        {renderAction(t('members.verification.confirm'), refresh)}
        {renderAction(t('members.verification.resend'), resend)}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginTop: SPACING.tiny },
  action: { flexGrow: 1, backgroundColor: COLORS.card },
});
