import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function EmptyQueue() {
  const { t } = useTranslation('moderation');
  return <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')} />;
}
