import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTurkeyDate } from '../../utils/dates';
import {
  describeEvent,
  formatEventPeriod,
  getEventThumbnail,
  hasEventEnded,
} from '../../utils/eventText';
import { getCityName } from '../../utils/listingText';
import { CoverCard, Text } from '../ui';
import { CarouselSection } from './CarouselSection';

export function TodayEvents({ city, events }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  // Content from the offline cache can be from an earlier day.
  const todayEvents = events.filter((event) => getTurkeyDate(event.endsAt) >= getTurkeyDate());

  return (
    <CarouselSection
      title={t('today', { city: getCityName(city) })}
      onSeeAll={() => navigation.navigate('NewsAndEvents')}
    >
      {todayEvents.map((event) => (
        <CoverCard
          key={event.id}
          image={getEventThumbnail(event)}
          title={event.title}
          subtitle={describeEvent(event)}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        >
          <Text variant="captionStrong" color="primary">
            {hasEventEnded(event)
              ? t('events:ended')
              : formatEventPeriod(event, { showsDate: false })}
          </Text>
        </CoverCard>
      ))}
    </CarouselSection>
  );
}
