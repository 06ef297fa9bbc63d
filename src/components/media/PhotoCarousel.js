import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { PhotoButton } from './PhotoButton';
import { PhotoCaption } from './PhotoCaption';

/** Fills its parent with swipeable photos of `size`. `captionStyle` moves the page number. */
export function PhotoCarousel({ sources, size, captionStyle }) {
  const [pageIndex, setPageIndex] = useState(0);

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
        renderItem={({ index }) => <PhotoButton sources={sources} index={index} style={size} />}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / size.width))
        }
      />
      {sources.length > 1 && (
        <PhotoCaption
          text={`${pageIndex + 1} / ${sources.length}`}
          style={captionStyle ?? styles.caption}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', right: 10, bottom: 10 },
});
