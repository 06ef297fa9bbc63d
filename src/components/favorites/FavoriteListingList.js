import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListingCard } from '../catalog/ListingCard';
import { Badge, Button, EmptyState, PagedList, SkeletonList } from '../ui';

export function FavoriteListingList({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonList shape="thumbnail" />}
      renderItem={({ listing, hasUpdate }) => (
        <ListingCard
          listing={listing}
          badge={hasUpdate && <Badge tone="warning" label={t('favorites:updated')} />}
        />
      )}
      empty={
        <EmptyState
          artwork="favorites"
          title={t('favorites:empty.title')}
          message={t('favorites:empty.message')}
        >
          <Button
            label={t('favorites:empty.action')}
            onPress={() => navigation.navigate('ListingList', { category: 'entertainment' })}
          />
        </EmptyState>
      }
    />
  );
}
