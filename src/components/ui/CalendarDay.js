import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { formatDate, getTurkeyDate } from '../../utils/dates';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @typedef {{ isSelected?: boolean, isInRange?: boolean, hasDot?: boolean, isDisabled?: boolean }} DayMarking */

/** The day cell of MonthCalendar. */
export function CalendarDay({ date, state, marking = {}, onPress }) {
  const styles = useStyles();
  const { isSelected = false, isInRange, hasDot, isDisabled } = marking;
  const isToday = date.dateString === getTurkeyDate();
  const idleColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'dddd, D MMMM YYYY')}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled || state === 'disabled'}
      style={styles.touchArea}
      onPress={() => onPress(date)}
    >
      <View style={[styles.day, isInRange && styles.inRange, isSelected && styles.selected]}>
        <Text
          variant={isToday ? 'bodyStrong' : 'label'}
          color={isSelected ? 'onSelected' : idleColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
        {hasDot && !isSelected && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  inRange: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.selected },
  dot: {
    position: 'absolute',
    bottom: 2,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
