import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PhotoCarousel } from '../media/PhotoCarousel';
import { PlayIcon } from '../media/PlayIcon';
import { VideoPlayer } from '../media/VideoPlayer';
import { Picture, Touchable } from '../ui';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;
const SCREEN_PADDING = 16;

function PostVideo({ video, isActive, onActivate }) {
  const { t } = useTranslation('media');
  const isFocused = useIsFocused();
  const prefersReducedMotion = useReducedMotion();
  const [wasTapped, setWasTapped] = useState(false);

  function playVideo() {
    setWasTapped(true);
    onActivate();
  }

  if (isActive && isFocused) {
    return (
      <VideoPlayer
        uri={video.url}
        posterUri={video.thumbUrl}
        shouldAutoplay={wasTapped || !prefersReducedMotion}
      />
    );
  }
  return (
    <Touchable aria-label={t('video.play')} style={StyleSheet.absoluteFill} onPress={playVideo}>
      <Picture source={video.thumbUrl} style={StyleSheet.absoluteFill} />
      <PlayIcon />
    </Touchable>
  );
}

/** The photos or the video of a post, in a frame that has the shape of the first one. */
export function PostMedia({ media, ...videoProps }) {
  const [firstMedia] = media;
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const aspectRatio = Math.min(
    Math.max(firstMedia.width / firstMedia.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const size = { width, height: Math.round(width / aspectRatio) };

  return (
    <View style={size}>
      {firstMedia.type === 'video' ? (
        <PostVideo video={firstMedia} {...videoProps} />
      ) : (
        <PhotoCarousel sources={media.map((photo) => photo.url)} size={size} />
      )}
    </View>
  );
}
