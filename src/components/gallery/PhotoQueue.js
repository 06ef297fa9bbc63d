import { StyleSheet } from 'react-native';
import { useApprovePhoto, usePendingPhotos, useRejectPhoto } from '../../hooks/gallery/useGallery';
import { radii } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { AuthorRow } from '../account/AuthorRow';
import { EmptyQueue } from '../moderation/EmptyQueue';
import { ReviewButtons } from '../moderation/ReviewButtons';
import { Card, PagedList, Picture, SkeletonList, Text } from '../ui';

function PendingPhotoCard({ photo }) {
  const approvePhoto = useApprovePhoto();
  const rejectPhoto = useRejectPhoto();

  return (
    <Card>
      <AuthorRow
        author={photo.author}
        subtitle={joinDetails(
          photo.listingName ?? getCityName(photo.city),
          formatTimeAgo(photo.createdAt),
        )}
      />
      <Picture source={photo.url} contentFit="contain" style={styles.photo} />
      {photo.caption !== '' && <Text>{photo.caption}</Text>}
      <ReviewButtons
        isApproving={approvePhoto.isPending}
        onApprove={() => approvePhoto.mutate(photo.id)}
        onReject={(reason) => rejectPhoto.mutateAsync({ photoId: photo.id, reason })}
      />
    </Card>
  );
}

export function PhotoQueue() {
  return (
    <PagedList
      query={usePendingPhotos()}
      skeleton={<SkeletonList shape="photo" count={2} />}
      renderItem={(photo) => <PendingPhotoCard key={photo.id} photo={photo} />}
      empty={<EmptyQueue />}
    />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.control },
});
