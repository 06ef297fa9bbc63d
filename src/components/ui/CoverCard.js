import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Picture } from './Picture';
import { Text } from './Text';

export const COVER_CARD_SIZE = { width: 220, height: 196 };

/** A card for a Carousel, with its image on top. */
export function CoverCard({ image, title, subtitle, onPress, children }) {
  return (
    <Card isPadded={false} style={styles.card} onPress={onPress}>
      <Picture source={image} style={styles.image} />
      <View style={styles.details}>
        <Text variant="cardTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: COVER_CARD_SIZE.width },
  image: { height: 130 },
  details: { gap: 2, padding: 12 },
});
