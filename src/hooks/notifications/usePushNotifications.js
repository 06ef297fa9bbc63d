import { useLinkTo } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setPushToken } from '../../api/account';
import { useDevice } from '../../contexts/DeviceContext';
import { refreshQueries } from '../../services/queryClient';
import { dismissModals } from '../../stores/modalStore';
import { createMemberStore } from '../../stores/persistedStore';
import { useMember } from '../../stores/sessionStore';
import { useIsOffline } from '../useIsOffline';
import { useHasNotificationPermission } from './useNotifications';

const usePushStore = createMemberStore('push', () => ({ registeredToken: null }));

async function registerDevice({ notifications, pushService }) {
  if (!(await notifications.requestPermission())) {
    return;
  }
  const pushToken = await pushService.register();
  if (pushToken !== usePushStore.getState().registeredToken) {
    await setPushToken(pushToken);
    usePushStore.setState({ registeredToken: pushToken });
  }
}

/** Registers a member's device for pushes, displays them, and opens the link of a tapped one. */
export function usePushNotifications() {
  const { notifications, pushService } = useDevice();
  const linkTo = useLinkTo();
  const isOffline = useIsOffline();
  const hasPermission = Boolean(useHasNotificationPermission());
  const canReceivePushes = Boolean(useMember() && pushService);
  const { mutate: register } = useMutation({
    mutationFn: registerDevice,
    scope: { id: 'pushRegistration' },
    retry: 3,
    meta: { isSilent: true },
  });

  useEffect(
    () =>
      notifications.onOpen((link) => {
        dismissModals();
        linkTo(link);
      }),
    [notifications, linkTo],
  );

  // `hasPermission` repeats the registration after the user allows notifications in the settings.
  useEffect(() => {
    if (!canReceivePushes || isOffline) {
      return undefined;
    }
    register({ notifications, pushService });
    return pushService.onMessage((message) => {
      notifications.showMessage(message);
      // A push can arrive while the socket is disconnected.
      refreshQueries();
    });
  }, [canReceivePushes, hasPermission, isOffline, notifications, pushService, register]);
}
