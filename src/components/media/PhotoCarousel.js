import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Picture, Text } from '../ui';

/** Fills its parent with swipeable images of `size`. `caption` replaces the page number. */
export function PhotoCarousel({ sources, size, caption, captionStyle }) {
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const label = caption ?? (sources.length > 1 && `${pageIndex + 1} / ${sources.length}`);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        data={sources}
        keyExtractor={(_source, index) => String(index)}
        renderItem={({ item }) => <Picture source={item} style={size} />}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / size.width))
        }
      />
      {label && (
        <View style={[styles.caption, captionStyle]}>
          <Text variant="small" color="white">
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
  },
}));
