import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { needsFallback } from './QueryFallback';

/** QueryView for one section of a screen, with compact offline and error states. */
export function InlineQueryView({ query, skeleton, children }) {
  const { t } = useTranslation();
  if (!needsFallback(query)) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <Notice tone="neutral" icon="cloud-offline-outline" text={t('offline.message')} />;
  }
  if (query.isError) {
    return (
      <Card>
        <Notice icon="alert-circle-outline" text={query.error.message} />
        <Button variant="secondary" isCompact label={t('retry')} onPress={query.refetch} />
      </Card>
    );
  }
  return skeleton;
}
