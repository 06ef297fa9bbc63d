import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account/useAccount';
import { confirmAction } from '../../modals/ConfirmModal';
import { WriteButton } from '../ui';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();

  async function confirmSignOut() {
    if (
      await confirmAction({
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      })
    ) {
      signOut.mutate();
    }
  }

  return (
    <WriteButton
      variant="danger"
      icon="log-out-outline"
      label={t('signOut.action')}
      isBusy={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
