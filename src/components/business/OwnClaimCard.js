import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWithdrawClaim } from '../../hooks/business/useOwnedListings';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { getListingThumbnail } from '../../utils/artwork';
import { IconButton, Row, StatusBadge, Text, ThumbnailCard } from '../ui';

export function OwnClaimCard({ claim }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const withdrawClaim = useWithdrawClaim();
  const { disabled, onPress } = useDeleteAction({
    title: t('claim.deleteTitle'),
    onDelete: () => withdrawClaim.mutate(claim.id),
  });

  return (
    <ThumbnailCard
      image={getListingThumbnail(claim.listing)}
      overline={t('claim.label')}
      title={claim.listing.displayName}
      action={
        <IconButton
          icon="trash-outline"
          size={20}
          label={t('common:delete')}
          disabled={disabled}
          onPress={onPress}
        />
      }
      onPress={() => navigation.navigate('ListingDetail', { listingId: claim.listing.id })}
    >
      <Row>
        <StatusBadge namespace="business" status={claim.status} />
      </Row>
      {claim.rejectReason && (
        <Text variant="caption" color="danger">
          {claim.rejectReason}
        </Text>
      )}
    </ThumbnailCard>
  );
}
