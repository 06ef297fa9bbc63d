import { StyleSheet } from 'react-native';
import { useReview } from '../../hooks/moderation/useReviewQueue';
import { PhotoStrip } from '../media/PhotoStrip';
import { Card, Column, Row, Text } from '../ui';
import { ReviewButtons } from './ReviewButtons';

/** An item of a review queue. `item` is the argument of `useReview`. */
export function ReviewCard({ item, images, title, subtitle, badge, children }) {
  const review = useReview(item);
  return (
    <Card isPadded={false}>
      <PhotoStrip key={item.itemId} sources={images} />
      <Column gap={10} style={styles.details}>
        <Row align="flex-start">
          <Column fill>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </Column>
          {badge}
        </Row>
        {children}
        <ReviewButtons {...review} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { padding: 14 },
});
