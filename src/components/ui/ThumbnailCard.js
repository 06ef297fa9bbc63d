import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Picture } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A result card with `image`, or a `thumbnail` element, on the left. `action` is an IconButton in
 * the top right corner.
 */
export function ThumbnailCard({
  image,
  thumbnail,
  overline,
  title,
  action,
  onPress,
  children,
  style,
}) {
  return (
    <Card isPadded={false} style={style}>
      <Touchable style={styles.content} onPress={onPress}>
        <View style={styles.thumbnail}>
          {thumbnail ?? <Picture source={image} style={StyleSheet.absoluteFill} />}
        </View>
        <View style={styles.details}>
          <View style={action && styles.besideAction}>
            {overline && (
              <Text variant="captionStrong" color="primary">
                {overline}
              </Text>
            )}
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
          </View>
          {children}
        </View>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 112, flexDirection: 'row' },
  thumbnail: { width: '32%' },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  besideAction: { paddingRight: 28 },
  action: { position: 'absolute', top: 0, right: 0 },
});
