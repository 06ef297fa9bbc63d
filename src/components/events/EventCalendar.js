import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEventDates, useEvents } from '../../hooks/events/useEvents';
import { invalidateResource } from '../../services/queryClient';
import { formatDate, getTurkeyDate } from '../../utils/dates';
import { Card, Column, HeadedList, MonthCalendar, SkeletonList, Text } from '../ui';
import { EventCard } from './EventCard';
import { UpcomingEvents } from './UpcomingEvents';

function EventMonth({ city, date, onSelectDate }) {
  const [visibleDate, setVisibleDate] = useState(date);
  const today = getTurkeyDate();
  const eventDates = useEventDates({ city, month: formatDate(visibleDate, 'YYYY-MM') });
  const markedDates = {
    ...Object.fromEntries(
      eventDates.map((eventDate) => [eventDate, { hasDot: eventDate >= today }]),
    ),
    [date]: { isSelected: true },
  };
  return (
    <Column gap={14}>
      <Card isPadded={false} style={styles.calendar}>
        <MonthCalendar
          initialDate={date}
          minDate={today}
          markedDates={markedDates}
          onSelectDate={onSelectDate}
          onMonthChange={({ dateString }) => setVisibleDate(dateString)}
        />
      </Card>
      <Text role="heading" variant="section">
        {formatDate(date, 'dddd, D MMMM')}
      </Text>
    </Column>
  );
}

export function EventCalendar({ city }) {
  const [date, setDate] = useState(getTurkeyDate);
  // A refresh also covers the calendar's dots and the upcoming events.
  const query = { ...useEvents({ city, date }), refetch: () => invalidateResource('events') };

  return (
    <HeadedList
      query={query}
      header={<EventMonth city={city} date={date} onSelectDate={setDate} />}
      renderItem={(event) => (
        <EventCard event={event} showsDate={getTurkeyDate(event.startsAt) !== date} />
      )}
      skeleton={<SkeletonList shape="thumbnail" count={2} isPadded={false} />}
      empty={<UpcomingEvents city={city} />}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingBottom: 8 },
});
