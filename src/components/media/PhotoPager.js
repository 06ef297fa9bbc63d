import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii } from '../../theme';
import { COVER_HEIGHT } from '../ui';
import { PhotoCarousel } from './PhotoCarousel';

/** The swipeable cover of a CoverScreen. Without `photos`, it shows `illustration`, marked as one. */
export function PhotoPager({ photos = [], illustration }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasPhotos = photos.length > 0;

  return (
    <PhotoCarousel
      sources={hasPhotos ? photos : [illustration]}
      size={{ width, height: COVER_HEIGHT }}
      caption={hasPhotos ? undefined : t('media:illustration')}
      captionStyle={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: { right: 16, bottom: radii.sheet + 10 },
});
