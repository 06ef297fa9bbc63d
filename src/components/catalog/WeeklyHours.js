import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWeekday, getTurkeyTime } from '../../utils/dates';
import { formatDayHours } from '../../utils/listingText';
import { WEEK_DAYS } from '../../utils/openingHours';
import { Card, Notice, Row, Text } from '../ui';

export function WeeklyHours({ hours }) {
  const { t } = useTranslation('catalog');
  const today = getTurkeyTime().day();

  if (!hours?.length) {
    return <Notice tone="neutral" icon="time-outline" text={t('hours.unknown')} />;
  }
  return (
    <Card style={styles.card}>
      {WEEK_DAYS.map((day) => {
        const textProps = day === today ? { variant: 'bodyStrong' } : { color: 'textMuted' };
        return (
          <Row key={day} accessible align="flex-start">
            <Text {...textProps}>{formatWeekday(day)}</Text>
            <Text {...textProps} align="right" style={styles.hours}>
              {formatDayHours(hours, day)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  hours: { flex: 1 },
});
