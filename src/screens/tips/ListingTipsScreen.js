import { useTranslation } from 'react-i18next';
import { TipList } from '../../components/tips/TipList';
import { Screen } from '../../components/ui';
import { useListing } from '../../hooks/catalog/useListings';

export function ListingTipsScreen({ route }) {
  const { t } = useTranslation('tips');
  const { listingId } = route.params;
  const { data: listing } = useListing(listingId);
  return (
    <Screen title={listing?.displayName ?? t('title')}>
      <TipList listingId={listingId} />
    </Screen>
  );
}
