import { showSuccessToast } from '../../src/services/toast';

const SCHEDULE_KEY = 'scheduledNotifications';

/** Shows notifications as toasts, which cannot be tapped. Scheduled ones are only recorded. */
export const notifications = {
  requestPermission: async () => true,
  hasPermission: async () => true,
  showMessage: ({ title }) => showSuccessToast(`Push: ${title}`),
  replaceSchedule: async (messages) => localStorage.setItem(SCHEDULE_KEY, JSON.stringify(messages)),
  onOpen: () => () => {},
  clearAll: async () => localStorage.removeItem(SCHEDULE_KEY),
};
