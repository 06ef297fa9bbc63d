import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { COVER_HEIGHT, Picture, Text } from '../ui';

/** The swipeable cover of a CoverScreen. Without `photos`, it shows `illustration`, marked as one. */
export function PhotoPager({ photos = [], illustration }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const hasPhotos = photos.length > 0;

  return (
    <View style={StyleSheet.absoluteFill}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={hasPhotos ? photos : [illustration]}
        keyExtractor={(_source, index) => String(index)}
        renderItem={({ item }) => <Picture source={item} style={{ width, height: COVER_HEIGHT }} />}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      />
      {photos.length !== 1 && (
        <View style={styles.caption}>
          <Text variant="small" color="white">
            {hasPhotos ? `${pageIndex + 1} / ${photos.length}` : t('media:illustration')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    position: 'absolute',
    right: 16,
    bottom: radii.sheet + 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
  },
}));
