import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** `dragStyle` moves a view with a downward `dragGesture`. A long or fast drag calls `onDismiss`. */
export function useDragToDismiss(onDismiss) {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onChange(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  return { dragGesture, dragStyle };
}
