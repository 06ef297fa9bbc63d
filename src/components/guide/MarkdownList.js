import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Column, Row, Text } from '../ui';

/** Numbers `items` from `startIndex`, or gives them bullets if it is null. */
export function MarkdownList({ items, startIndex }) {
  const styles = useStyles();
  return (
    <Column role="list" gap={8} style={styles.list}>
      {items.map((item, index) => (
        <Row key={item.key} role="listitem" align="flex-start" gap={10}>
          {startIndex === null ? (
            <View style={styles.bullet} />
          ) : (
            <View style={styles.number}>
              <Text variant="captionStrong" color="primary">
                {startIndex + index}
              </Text>
            </View>
          )}
          <Column fill>{item}</Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { paddingVertical: 6 },
  bullet: {
    width: 7,
    height: 7,
    marginTop: 11,
    marginHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
