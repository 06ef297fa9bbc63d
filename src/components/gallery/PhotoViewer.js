import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { ScreenStatusBar } from '../ui/ScreenStatusBar';
import { PhotoOverlay } from './PhotoOverlay';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Shows `photos` full screen, one per page. */
export function PhotoViewer({ photos, initialIndex = 0, onEndReached }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={styles.viewer}>
      <ScreenStatusBar isOverImage />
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
          />
        )}
        onScroll={(event) =>
          setPageIndex(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / width)))
        }
        onEndReached={onEndReached}
      />
      <PhotoOverlay photo={photos[pageIndex] ?? photos.at(-1)} showsDetails={!isZoomed} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
}));
