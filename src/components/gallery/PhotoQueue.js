import { StyleSheet } from 'react-native';
import { useReview } from '../../hooks/moderation/useReviewQueue';
import { radii } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { AuthorRow } from '../account/AuthorRow';
import { PhotoButton } from '../media/PhotoButton';
import { ReviewButtons } from '../moderation/ReviewButtons';
import { ReviewQueue } from '../moderation/ReviewQueue';
import { Card, Text } from '../ui';

function PendingPhotoCard({ photo }) {
  const review = useReview({ queue: 'gallery', itemId: photo.id });

  return (
    <Card>
      <AuthorRow
        author={photo.author}
        subtitle={joinDetails(
          photo.listingName ?? getCityName(photo.city),
          formatTimeAgo(photo.createdAt),
        )}
      />
      <PhotoButton sources={[photo.url]} index={0} contentFit="contain" style={styles.photo} />
      {photo.caption !== '' && <Text>{photo.caption}</Text>}
      <ReviewButtons {...review} />
    </Card>
  );
}

export function PhotoQueue() {
  return (
    <ReviewQueue
      queue="gallery"
      renderItem={(photo) => <PendingPhotoCard key={photo.id} photo={photo} />}
    />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radii.control },
});
