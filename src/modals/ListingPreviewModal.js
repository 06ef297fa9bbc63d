import { useTranslation } from 'react-i18next';
import { ListingPreview } from '../components/business/ListingPreview';
import { Sheet } from '../components/ui';
import { openModal } from '../stores/modalStore';

function ListingPreviewModal({ details, onClose }) {
  const { t } = useTranslation('moderation');
  return (
    <Sheet title={t('allDetails')} onClose={onClose}>
      <ListingPreview details={details} />
    </Sheet>
  );
}

export function showListingPreview(details) {
  return openModal(ListingPreviewModal, { details });
}
