import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { queryClient } from '../../services/queryClient';
import { useSessionStore } from '../../stores/sessionStore';
import { listBillNotifications } from '../../utils/billSchedule';
import { REMINDERS_QUERY } from './useBills';

/** A member who signs in on another phone gets their reminders without opening Bills. */
async function restoreReminders(notifications) {
  await queryClient.prefetchQuery(REMINDERS_QUERY);
  const hasReminders = queryClient.getQueryData(REMINDERS_QUERY.queryKey)?.items.length > 0;
  if (hasReminders && (await notifications.requestPermission())) {
    await queryClient.prefetchQuery(REMINDERS_QUERY);
  }
}

/**
 * Keeps the device's scheduled notifications equal to the member's bill reminders. A launch
 * extends the schedule from the offline cache and makes no request. Every fetch schedules again,
 * which picks up a permission that was granted after the previous attempt.
 */
export function useReminderScheduling() {
  const { notifications } = useDevice();
  const { i18n } = useTranslation();
  const { data: reminders, dataUpdatedAt } = useQuery({ ...REMINDERS_QUERY, enabled: false });
  const { mutate: replaceSchedule } = useMutation({
    mutationFn: (messages) => notifications.replaceSchedule(messages),
    scope: { id: 'reminderSchedule' },
    meta: { isSilent: true },
  });

  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (session.user && !previousSession.user) {
          restoreReminders(notifications);
        }
      }),
    [notifications],
  );

  useEffect(() => {
    if (reminders) {
      replaceSchedule(listBillNotifications(reminders));
    }
  }, [replaceSchedule, reminders, dataUpdatedAt, i18n.language]);
}
