import { showSuccessToast } from '../../src/services/toast';

/** Shows notifications as toasts, which cannot be tapped. */
export const notifications = {
  requestPermission: async () => true,
  showMessage: ({ title }) => showSuccessToast(`Push: ${title}`),
  onOpen: () => () => {},
  clearAll: async () => {},
};
