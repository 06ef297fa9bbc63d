import { useTranslation } from 'react-i18next';
import { ListingForm } from '../../components/business/form/ListingForm';
import { QueryScreen } from '../../components/ui';
import { useOwnedListing, useSaveOwnedListing } from '../../hooks/business/useOwnedListings';
import { showSuccessToast } from '../../services/toast';

export function EditBusinessScreen({ navigation, route }) {
  const { t } = useTranslation('business');
  const saveListing = useSaveOwnedListing();

  function handleSaved() {
    showSuccessToast(t('sentForReview'));
    navigation.goBack();
  }

  return (
    <QueryScreen query={useOwnedListing(route.params.listingId)} title={t('edit')}>
      {(listing) => (
        <ListingForm
          hasOwner
          title={t('edit')}
          submitLabel={t('submitForReview')}
          listingId={listing.id}
          details={listing.details}
          isCategoryLocked={listing.isPublished}
          saveListing={saveListing}
          onSaved={handleSaved}
        />
      )}
    </QueryScreen>
  );
}
