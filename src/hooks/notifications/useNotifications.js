import { useMutation, useQuery } from '@tanstack/react-query';
import * as notificationsApi from '../../api/notifications';
import { useDevice } from '../../contexts/DeviceContext';
import { useMember } from '../../stores/sessionStore';
import { useOptimisticMutation } from '../useOptimisticMutation';
import { usePagedQuery } from '../usePagedQuery';

const SETTINGS_QUERY_KEY = ['notificationSettings'];
const meta = { invalidates: ['notifications'] };

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: notificationsApi.listNotifications,
  });
}

export function useBadges() {
  const { data } = useQuery({
    queryKey: ['notifications', 'badges'],
    queryFn: notificationsApi.getBadges,
    enabled: Boolean(useMember()),
  });
  return data ?? { notificationCount: 0, messageCount: 0 };
}

export function useMarkNotificationRead() {
  return useMutation({
    mutationFn: notificationsApi.markNotificationRead,
    meta: { ...meta, isSilent: true },
  });
}

export function useMarkAllNotificationsRead() {
  return useMutation({ mutationFn: notificationsApi.markAllNotificationsRead, meta });
}

export function useDeleteNotification() {
  return useMutation({ mutationFn: notificationsApi.deleteNotification, meta });
}

export function useNotificationSettings() {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: notificationsApi.getNotificationSettings,
  });
}

/** Returns undefined until it is known. It is read again when the app returns to the foreground. */
export function useHasNotificationPermission() {
  const { notifications } = useDevice();
  const { data: hasPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
  });
  return hasPermission;
}

export function useSetNotificationToggle() {
  return useOptimisticMutation({
    queryKey: SETTINGS_QUERY_KEY,
    mutationFn: notificationsApi.updateNotificationSettings,
    updateData: (settings, { topic, channel, isEnabled }) => ({
      ...settings,
      topics: { ...settings.topics, [topic]: { ...settings.topics[topic], [channel]: isEnabled } },
    }),
  });
}
