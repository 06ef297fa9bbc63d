import { useTranslation } from 'react-i18next';
import { changeArea } from '../../hooks/catalog/useArea';
import { useEvents } from '../../hooks/events/useEvents';
import { getCityName } from '../../utils/listingText';
import { Button, Column, EmptyState, InlineQueryView, Section, SkeletonList, Text } from '../ui';
import { EventCard } from './EventCard';

const EVENT_COUNT = 5;

/** What the calendar shows for a day with no event. */
export function UpcomingEvents({ city }) {
  const { t } = useTranslation('events');
  const query = useEvents({ city, limit: EVENT_COUNT });
  return (
    <Column gap={12}>
      {query.data?.length !== 0 && (
        <Text color="textMuted">{t('emptyDay', { city: getCityName(city) })}</Text>
      )}
      <InlineQueryView
        query={query}
        skeleton={<SkeletonList shape="thumbnail" count={1} isPadded={false} />}
      >
        {(events) =>
          events.length > 0 ? (
            <Section title={t('upcoming')}>
              {events.map((event) => (
                <EventCard key={event.id} event={event} />
              ))}
            </Section>
          ) : (
            <EmptyState artwork="bookings" title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.action')} onPress={changeArea} />
            </EmptyState>
          )
        }
      </InlineQueryView>
    </Column>
  );
}
