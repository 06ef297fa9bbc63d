import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';

import { ZoomablePhoto } from './ZoomablePhoto';

/**
 * Shows `photos` full screen, one per page, below `renderOverlay({ index, showsDetails })`.
 * `showsDetails` is false while a photo is zoomed, and a tap toggles it.
 * @param {{ photos: { url: string, thumbUrl?: string }[] }} props
 */
export function PhotoViewer({ photos, initialIndex = 0, renderOverlay, onEndReached }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [showsDetails, setShowsDetails] = useState(true);

  return (
    <View style={styles.viewer}>
      <FlatList
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={isZoomed}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            photo={item}
            label={t('photoPosition', { number: index + 1, total: photos.length })}
            size={{ width, height }}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onTap={() => setShowsDetails((value) => !value)}
          />
        )}
        onScroll={(event) =>
          setPageIndex(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / width)))
        }
        onEndReached={onEndReached}
      />
      {renderOverlay({
        index: Math.min(pageIndex, photos.length - 1),
        showsDetails: showsDetails && !isZoomed,
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
}));
