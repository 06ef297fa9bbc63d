import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii } from '../../theme';
import { COVER_HEIGHT, Picture } from '../ui';
import { PhotoCaption } from './PhotoCaption';
import { PhotoCarousel } from './PhotoCarousel';

/** The swipeable cover of a CoverScreen. Without `photos`, it shows `illustration`, marked as one. */
export function PhotoPager({ photos = [], illustration }) {
  const { t } = useTranslation('media');
  const size = { width: useWindowDimensions().width, height: COVER_HEIGHT };

  if (photos.length === 0) {
    return (
      <>
        <Picture source={illustration} style={size} />
        <PhotoCaption text={t('illustration')} style={styles.caption} />
      </>
    );
  }
  return <PhotoCarousel sources={photos} size={size} captionStyle={styles.caption} />;
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', right: 16, bottom: radii.sheet + 10 },
});
