import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

/** Whether `query` has nothing valid to show. Rows of earlier filters count only while it fetches. */
export function needsFallback(query) {
  return (
    query.data === undefined ||
    query.error?.status === 404 ||
    (query.isPlaceholderData && query.isPaused)
  );
}

function QueryFailure({ query }) {
  const { t } = useTranslation();
  if (query.error?.status === 404) {
    return <EmptyState title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')} />;
  }
  if (query.isPaused) {
    return (
      <EmptyState artwork="offline" title={t('offline.title')} message={t('offline.message')} />
    );
  }
  return (
    <EmptyState artwork="error" title={t('errors.title')} message={query.error.message}>
      <Button label={t('retry')} isBusy={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}

/** The loading, offline, missing or error state of a query for which `needsFallback` is true. */
export function QueryFallback({ query, skeleton }) {
  if (!query.isError && !query.isPaused) {
    return skeleton;
  }
  return (
    <ScrollContent>
      <QueryFailure query={query} />
    </ScrollContent>
  );
}
