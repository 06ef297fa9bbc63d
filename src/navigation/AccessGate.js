import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { EmptyState, Screen } from '../components/ui';
import { useMember } from '../stores/sessionStore';

/** Shows a route's screen only to users with its `access`. The server enforces the same roles. */
export function AccessGate({ access, titleKey, children }) {
  const { t } = useTranslation();
  const member = useMember();

  if (access && !member) {
    return (
      <Screen title={t(titleKey)}>
        <SignInPrompt title={t('account:guest.title')} message={t('account:guest.message')} />
      </Screen>
    );
  }
  if (access === 'moderator' && member.role !== 'moderator') {
    return (
      <Screen title={t(titleKey)}>
        <EmptyState
          artwork="error"
          title={t('account:moderatorsOnly.title')}
          message={t('account:moderatorsOnly.message')}
        />
      </Screen>
    );
  }
  return children;
}
