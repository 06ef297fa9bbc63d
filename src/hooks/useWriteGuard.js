import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../services/toast';
import { getMember } from '../stores/sessionStore';
import { useIsOffline } from './useIsOffline';

let pendingAction = null;

/** Returns and forgets the action that a guest started before signing in. */
export function takePendingAction() {
  const action = pendingAction;
  pendingAction = null;
  return action;
}

/**
 * `guardWrite(action)` returns a handler that runs `action` for a member. A guest signs in first
 * and then continues with it. Controls also use `isOffline` to show that they are disabled.
 * The option `worksOffline` is for actions that only open a local draft.
 */
export function useWriteGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function guardWrite(action, { worksOffline = false } = {}) {
    return () => {
      if (isOffline && !worksOffline) {
        showErrorToast(t('offline.writeDisabled'));
      } else if (getMember()) {
        action();
      } else {
        pendingAction = action;
        navigation.navigate('SignIn');
      }
    };
  }

  return { guardWrite, isOffline };
}
