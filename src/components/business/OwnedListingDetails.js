import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteOwnedListing } from '../../hooks/business/useOwnedListings';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { accents } from '../../theme';
import { ListRow, Notice, RowGroup, ScrollContent, WriteButton } from '../ui';
import { AvailabilitySwitch } from './AvailabilitySwitch';
import { ListingPreview } from './ListingPreview';

export function OwnedListingDetails({ listing }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { id: listingId, status, isPublished } = listing;
  const deleteListing = useDeleteOwnedListing();
  const deleteAction = useDeleteAction({
    title: t('deleteTitle'),
    onDelete: () => deleteListing.mutate(listingId, { onSuccess: () => navigation.goBack() }),
  });
  const context = isPublished ? 'edit' : undefined;

  return (
    <ScrollContent>
      {status === 'pending' && (
        <Notice tone="warning" icon="time-outline" text={t('notices.pending', { context })} />
      )}
      {status === 'rejected' && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text={t('notices.rejected', { context, reason: listing.rejectReason })}
        />
      )}
      <RowGroup>
        <ListRow
          icon="create"
          title={t('edit')}
          onPress={() => navigation.navigate('EditBusiness', { listingId })}
        />
        {isPublished && (
          <ListRow
            icon="storefront"
            color={accents.blue}
            title={t('viewPublicPage')}
            onPress={() => navigation.navigate('ListingDetail', { listingId })}
          />
        )}
        {isPublished && (
          <AvailabilitySwitch
            listing={listing}
            name="isHidden"
            icon="eye-off"
            color={accents.slate}
            title={t('hide')}
            subtitle={t('hideHint')}
          />
        )}
      </RowGroup>
      <ListingPreview details={listing.details} />
      <WriteButton
        variant="danger"
        label={t('delete')}
        isBusy={deleteListing.isPending}
        onPress={deleteAction.onPress}
      />
    </ScrollContent>
  );
}
