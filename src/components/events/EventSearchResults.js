import { useTranslation } from 'react-i18next';
import { getCityName } from '../../utils/listingText';
import { Badge, EmptyState, PagedList, SkeletonList } from '../ui';
import { EventCard } from './EventCard';

export function EventSearchResults({ q, query, onOpenResult }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonList shape="thumbnail" />}
      renderItem={(event) => (
        <EventCard
          event={event}
          badge={<Badge tone="neutral" icon="location" label={getCityName(event.city)} />}
          onOpen={onOpenResult}
        />
      )}
      empty={<EmptyState title={t('nothingFound')} message={t('events:emptySearch', { q })} />}
    />
  );
}
