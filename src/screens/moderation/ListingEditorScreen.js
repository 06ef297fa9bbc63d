import { useTranslation } from 'react-i18next';
import { ListingForm } from '../../components/business/form/ListingForm';
import { QueryScreen } from '../../components/ui';
import {
  useOwnerlessListing,
  useSaveOwnerlessListing,
} from '../../hooks/moderation/useOwnerlessListings';
import { showSuccessToast } from '../../services/toast';

function ExistingListingForm(formProps) {
  return (
    <QueryScreen query={useOwnerlessListing(formProps.listingId)} title={formProps.title}>
      {(details) => <ListingForm {...formProps} details={details} />}
    </QueryScreen>
  );
}

/** Creates a listing with no owner, or edits the one that `listingId` names. */
export function ListingEditorScreen({ navigation, route }) {
  const { t } = useTranslation('moderation');
  const listingId = route.params?.listingId;
  const Form = listingId ? ExistingListingForm : ListingForm;

  function handleSaved() {
    showSuccessToast(t('business:saved'));
    navigation.goBack();
  }

  return (
    <Form
      title={t(listingId ? 'business:edit' : 'places.add')}
      submitLabel={t('places.publish')}
      listingId={listingId}
      saveListing={useSaveOwnerlessListing()}
      onSaved={handleSaved}
    />
  );
}
