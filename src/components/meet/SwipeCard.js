import * as Haptics from 'expo-haptics';
import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSafetyActions } from '../../hooks/people/useSafetyActions';
import { showActions } from '../../modals/ActionsModal';
import { createThemedStyles, radii } from '../../theme';
import { Icon, IconButton } from '../ui';
import { MeetCard } from './MeetCard';

const SWIPE_DISTANCE = 110;
// A flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.1;
const EXIT_DURATION_MS = 220;

function SwipeHint({ offsetX, isLike }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(((isLike ? 1 : -1) * offsetX.get()) / SWIPE_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View style={[styles.hint, isLike ? styles.likeHint : styles.skipHint, fadeStyle]}>
      <Icon name={isLike ? 'heart' : 'close'} size={44} color={isLike ? 'favorite' : 'textMuted'} />
    </Animated.View>
  );
}

/** The top card of the deck. A drag or `ref.dismissCard(isLike)` ends in `onSwipe(isLike)`. */
export function SwipeCard({ ref, card, disabled, onSwipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const safetyActions = useSafetyActions(card, { isMeetProfile: true });
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 25}deg` }],
  }));

  function dismissCard(isLike) {
    Haptics.selectionAsync();
    offsetX.set(
      withTiming((isLike ? 1.4 : -1.4) * width, { duration: EXIT_DURATION_MS }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onSwipe, isLike);
        }
      }),
    );
  }

  useImperativeHandle(ref, () => ({ dismissCard }));

  const pan = Gesture.Pan()
    .enabled(!disabled)
    .activeOffsetX([-10, 10])
    .onChange(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(dismissCard, distance > 0);
      } else {
        offsetX.set(withSpring(0));
      }
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[StyleSheet.absoluteFill, dragStyle]}>
        <MeetCard card={card} />
        <SwipeHint offsetX={offsetX} isLike />
        <SwipeHint offsetX={offsetX} isLike={false} />
        <IconButton
          variant="overlay"
          icon="ellipsis-horizontal"
          label={t('moreOptions')}
          style={styles.menu}
          onPress={() => showActions({ title: card.displayName, actions: safetyActions })}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { position: 'absolute', top: 12, right: 12 },
  hint: {
    position: 'absolute',
    top: 70,
    padding: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  likeHint: { left: 24 },
  skipHint: { right: 24 },
}));
