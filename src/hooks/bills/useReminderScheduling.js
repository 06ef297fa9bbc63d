import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { queryClient } from '../../services/queryClient';
import { useSessionStore } from '../../stores/sessionStore';
import { listBillNotifications } from '../../utils/billSchedule';
import { REMINDERS_QUERY } from './useBills';

function fetchAfterSignIn(session, previousSession) {
  if (session.user && !previousSession.user) {
    queryClient.prefetchQuery(REMINDERS_QUERY);
  }
}

async function scheduleReminders({ notifications, reminders }) {
  const isAllowed = reminders.length > 0 && (await notifications.requestPermission());
  await notifications.replaceSchedule(isAllowed ? listBillNotifications(reminders) : []);
}

/**
 * Keeps the device's scheduled notifications equal to the member's bill reminders. A launch
 * extends the schedule from the offline cache and makes no request.
 */
export function useReminderScheduling() {
  const { notifications } = useDevice();
  const { i18n } = useTranslation();
  const { data: reminders, dataUpdatedAt } = useQuery({ ...REMINDERS_QUERY, enabled: false });
  const { mutate } = useMutation({
    mutationFn: scheduleReminders,
    scope: { id: 'reminderSchedule' },
    meta: { isSilent: true },
  });

  useEffect(() => useSessionStore.subscribe(fetchAfterSignIn), []);

  // `dataUpdatedAt` reschedules after every fetch, which picks up a permission granted in the settings.
  useEffect(() => {
    if (reminders) {
      mutate({ notifications, reminders });
    }
  }, [mutate, notifications, reminders, dataUpdatedAt, i18n.language]);
}
