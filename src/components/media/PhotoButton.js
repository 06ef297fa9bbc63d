import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showPhotos } from '../../modals/PhotoViewerModal';
import { Picture, Touchable } from '../ui';

/** The image at `index` of `sources`, at the size in `style`. A tap opens it full screen. */
export function PhotoButton({ sources, index, contentFit = 'cover', style }) {
  const { t } = useTranslation('media');
  return (
    <Touchable
      aria-label={t('photoPosition', { number: index + 1, total: sources.length })}
      style={style}
      onPress={() => showPhotos(sources, index)}
    >
      <Picture source={sources[index]} contentFit={contentFit} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}
