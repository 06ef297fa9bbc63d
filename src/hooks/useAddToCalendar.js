import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/DeviceContext';
import { explainPermission } from '../modals/PermissionModal';
import { showErrorToast } from '../services/toast';

/** Returns a function that opens the system's event editor. See `calendar.addEvent` for its input. */
export function useAddToCalendar() {
  const { t } = useTranslation();
  const { calendar } = useDevice();

  return async function addToCalendar(event) {
    try {
      if (!(await calendar.addEvent(event))) {
        explainPermission({
          icon: 'calendar',
          title: t('calendar.deniedTitle'),
          message: t('calendar.deniedMessage'),
        });
      }
    } catch {
      showErrorToast(t('errors.cannotOpen'));
    }
  };
}
