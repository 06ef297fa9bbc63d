import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../../theme';
import { Picture } from '../ui';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;

/** Zooms with a pinch or a double tap, and pans while `isZoomed`. */
export function ZoomablePhoto({ photo, label, size, isZoomed, onZoomChange, onTap }) {
  const colors = useColors();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset({ x, y }, currentScale) {
    'worklet';
    const overflow = (currentScale - 1) / 2;
    return {
      x: clamp(x, -size.width * overflow, size.width * overflow),
      y: clamp(y, -size.height * overflow, size.height * overflow),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) =>
      offset.set(
        limitOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY }, scale.get()),
      ),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        // Keeps the tapped point under the finger.
        offset.set({
          x: (size.width / 2 - x) * (DOUBLE_TAP_SCALE - 1),
          y: (size.height / 2 - y) * (DOUBLE_TAP_SCALE - 1),
        });
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));
  const gesture = Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, singleTap));
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={zoomStyle}>
          <Picture
            source={photo.url}
            placeholder={photo.thumbUrl}
            placeholderContentFit="contain"
            contentFit="contain"
            allowDownscaling={false}
            label={label}
            style={[size, { backgroundColor: colors.black }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
