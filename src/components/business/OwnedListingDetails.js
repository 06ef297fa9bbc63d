import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteOwnedListing, useDiscardRevision } from '../../hooks/business/useOwnedListings';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { accents } from '../../theme';
import { ListRow, Notice, RowGroup, ScrollContent, WriteButton } from '../ui';
import { AvailabilitySwitch } from './AvailabilitySwitch';
import { ListingPreview } from './ListingPreview';

function DiscardRevisionRow({ listingId }) {
  const { t } = useTranslation('business');
  const discardRevision = useDiscardRevision();
  const { icon, label, disabled, onPress } = useConfirmedAction({
    icon: 'arrow-undo',
    label: t('discardRevision.label'),
    title: t('discardRevision.title'),
    message: t('discardRevision.message'),
    onConfirm: () => discardRevision.mutate(listingId),
  });

  return (
    <ListRow
      icon={icon}
      color={accents.coral}
      title={label}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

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
  const hasRevision = isPublished && ['pending', 'rejected'].includes(status);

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
        {hasRevision && <DiscardRevisionRow listingId={listingId} />}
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
