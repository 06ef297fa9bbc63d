import { useTranslation } from 'react-i18next';
import { ListingForm } from '../../components/business/form/ListingForm';
import { useSaveOwnedListing } from '../../hooks/business/useOwnedListings';
import { showSuccessToast } from '../../services/toast';

export function AddBusinessScreen({ navigation }) {
  const { t } = useTranslation('business');

  function handleSaved() {
    showSuccessToast(t('sentForReview'));
    navigation.popTo('MyListings');
  }

  return (
    <ListingForm
      hasOwner
      title={t('add')}
      submitLabel={t('submitForReview')}
      saveListing={useSaveOwnedListing()}
      onSaved={handleSaved}
    />
  );
}
