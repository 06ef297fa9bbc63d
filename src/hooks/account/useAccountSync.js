import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAccount, updateAccount } from '../../api/account';
import i18n from '../../locales/i18n';
import { updateCurrentUser, useMember } from '../../stores/sessionStore';

/** The server writes e-mails and pushes in the account's language, which follows the app's. */
async function synchronizeAccount() {
  const account = await getAccount();
  return account.language === i18n.language ? account : updateAccount({ language: i18n.language });
}

/** Keeps the stored account current, for example after its role changes. */
export function useAccountSync() {
  const { data: account } = useQuery({
    queryKey: ['account'],
    queryFn: synchronizeAccount,
    enabled: Boolean(useMember()),
  });

  useEffect(() => {
    if (account) {
      updateCurrentUser(account);
    }
  }, [account]);
}
