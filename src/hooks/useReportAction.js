import { useTranslation } from 'react-i18next';
import { reportContent } from '../modals/ReportModal';
import { useWriteGuard } from './useWriteGuard';

/** Returns the Report entry of an overflow menu for `{ targetType, targetId }`. */
export function useReportAction(target) {
  const { t } = useTranslation();
  const { guardWrite, isOffline } = useWriteGuard();
  return {
    icon: 'flag',
    label: t('reports:report'),
    isDestructive: true,
    disabled: isOffline,
    onPress: guardWrite(() => reportContent(target)),
  };
}
