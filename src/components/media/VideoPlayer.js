import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { IconButton, Picture, Touchable } from '../ui';
import { PlayIcon } from './PlayIcon';

function configurePlayer(player, isMuted = true) {
  player.loop = true;
  player.muted = isMuted;
}

/** Fills its parent with a looping video that starts muted. A tap pauses or resumes it. */
export function VideoPlayer({ uri, posterUri, shouldAutoplay = false }) {
  const { t } = useTranslation('media');
  const player = useVideoPlayer(uri, configurePlayer);
  const isAppActive = useIsAppActive();
  const isScreenFocused = useIsFocused();
  const isVisible = isAppActive && isScreenFocused;
  const [isPlaying, setIsPlaying] = useState(shouldAutoplay);
  const [isMuted, setIsMuted] = useState(true);
  const [hasFrame, setHasFrame] = useState(false);

  useEffect(() => {
    if (isPlaying && isVisible) {
      player.play();
    } else {
      player.pause();
    }
  }, [isPlaying, isVisible, player]);

  function toggleSound() {
    configurePlayer(player, !isMuted);
    setIsMuted(!isMuted);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {/* Android does not clip a SurfaceView to the rounded card around it. */}
      <VideoView
        player={player}
        surfaceType="textureView"
        playsInline
        nativeControls={false}
        contentFit="cover"
        style={styles.video}
        onFirstFrameRender={() => setHasFrame(true)}
      />
      {posterUri && !hasFrame && <Picture source={posterUri} style={StyleSheet.absoluteFill} />}
      <Touchable
        aria-label={t(isPlaying ? 'video.pause' : 'video.play')}
        style={StyleSheet.absoluteFill}
        onPress={() => setIsPlaying(!isPlaying)}
      >
        {!isPlaying && <PlayIcon />}
      </Touchable>
      <IconButton
        variant="overlay"
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        size={20}
        label={t(isMuted ? 'video.unmute' : 'video.mute')}
        style={styles.soundButton}
        onPress={toggleSound}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  soundButton: { position: 'absolute', right: 8, bottom: 8 },
});
