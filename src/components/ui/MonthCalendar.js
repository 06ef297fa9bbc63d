import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useColors } from '../../theme';
import { formatDate, formatWeekday } from '../../utils/dates';
import { WEEK_DAYS } from '../../utils/openingHours';
import { CalendarDay } from './CalendarDay';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

function CalendarHeader({ month, addMonth }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          color="primary"
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="cardTitle">
          {formatDate(month.toString('yyyy-MM-dd'), 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="primary"
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {WEEK_DAYS.map((day) => (
          <Text key={day} variant="caption" color="textMuted" align="center" style={styles.weekday}>
            {formatWeekday(day, 'dd')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/**
 * A month view of YYYY-MM-DD dates. Other props are those of react-native-calendars, such as
 * `initialDate`, `minDate` and `onMonthChange`.
 * @param {{ markedDates: Record<string, import('./CalendarDay').DayMarking>,
 *   onSelectDate: (date: string) => void }} props
 */
export function MonthCalendar({ markedDates, minDate, onSelectDate, ...props }) {
  const colors = useColors();
  // The library leaves the device's date enabled, even when it is already over in Turkey.
  const deviceDate = dayjs().format('YYYY-MM-DD');
  const theme = {
    calendarBackground: colors.transparent,
    weekVerticalMargin: 0,
  };
  return (
    <Calendar
      markedDates={
        deviceDate < minDate ? { ...markedDates, [deviceDate]: { isDisabled: true } } : markedDates
      }
      minDate={minDate}
      firstDay={1}
      hideExtraDays
      theme={theme}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      onDayPress={(day) => onSelectDate(day.dateString)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingBottom: 4 },
});
