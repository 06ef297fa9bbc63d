import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../events/EventCard';
import { Badge, Button, EmptyState, PagedList, SkeletonList } from '../ui';

export function FavoriteEventList({ query }) {
  const { t } = useTranslation('favorites');
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonList shape="thumbnail" />}
      renderItem={({ event, hasUpdate }) => (
        <EventCard
          event={event}
          badge={hasUpdate && <Badge tone="warning" label={t('updated')} />}
        />
      )}
      empty={
        <EmptyState
          artwork="favorites"
          title={t('emptyEvents.title')}
          message={t('emptyEvents.message')}
        >
          <Button
            label={t('emptyEvents.action')}
            onPress={() => navigation.navigate('NewsAndEvents')}
          />
        </EmptyState>
      }
    />
  );
}
