import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeRadio } from '../../services/radioService';
import { createThemedStyles } from '../../theme';
import { getStreamSource, STREAM_TIMEOUT_MS } from '../../utils/streams';
import { Spinner } from '../ui';

/** Plays a live channel, and calls `onFailure` if its stream breaks or does not load in time. */
export function TvStream({ channel, onFailure }) {
  const styles = useStyles();
  const [status, setStatus] = useState('loading');
  const player = useVideoPlayer(getStreamSource(channel));
  const reportFailure = useEffectEvent(onFailure);
  const isReady = status === 'readyToPlay';

  useEffect(() => {
    closeRadio();
    const subscription = player.addListener('statusChange', (event) => {
      setStatus(event.status);
      if (event.status === 'readyToPlay') {
        player.play();
      } else if (event.status === 'error') {
        reportFailure();
      }
    });
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    const timer = isReady ? null : setTimeout(() => reportFailure(), STREAM_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={isReady}
        style={styles.video}
        fullscreenOptions={{ enable: true, orientation: 'landscape' }}
      />
      {!isReady && <Spinner color="white" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { aspectRatio: 16 / 9, backgroundColor: colors.black },
  video: { width: '100%', height: '100%' },
}));
