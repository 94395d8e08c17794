import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../services/account/deleteAccount';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const session = useSession();
  const { confirm } = useDialog();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (password) => deleteAccount(session, password),
  });

  async function confirmAndDeleteAccount(password) {
    const isConfirmed = await confirm({
      title: t('account.confirmTitle'),
      message: t('account.confirmMessage', { email: session.user.email }),
      confirmLabel: t('account.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(password);
  }

  return { confirmAndDeleteAccount, isPending, error };
}
