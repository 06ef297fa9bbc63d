import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EventFacts } from '../../components/events/EventFacts';
import { EventTopActions } from '../../components/events/EventTopActions';
import { MiniMap } from '../../components/map/MiniMap';
import { PhotoPager } from '../../components/media/PhotoPager';
import {
  Badge,
  BottomBar,
  Button,
  Card,
  Column,
  CoverQueryView,
  CoverScreen,
  Row,
  Section,
  Text,
} from '../../components/ui';
import { EVENT_KINDS } from '../../constants/events';
import { useEventDetail } from '../../hooks/events/useEvents';
import { useMarkFavoriteSeen } from '../../hooks/favorites/useFavorites';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { openDirections } from '../../services/externalApps';
import { formatEventLocation, getEventThumbnail, hasEventEnded } from '../../utils/eventText';

function VenueSection({ event: { venue, kind } }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { id: listingId, lat, lng } = venue;
  const { icon, color } = EVENT_KINDS[kind];
  return (
    <Section
      title={t('events:venue')}
      action={
        <Button
          variant="link"
          label={t('actions.directions')}
          onPress={() => openDirections(venue)}
        />
      }
    >
      <Card isPadded={false}>
        <MiniMap
          point={venue}
          icon={icon}
          color={color}
          label={t('showOnMap')}
          onPress={() => navigation.navigate('ListingMap', { listingId, lat, lng })}
        />
      </Card>
    </Section>
  );
}

function CalendarBar({ event }) {
  const { t } = useTranslation('events');
  const addToCalendar = useAddToCalendar();
  const calendarEvent = {
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    location: formatEventLocation(event),
    notes: event.description,
  };
  return (
    <BottomBar>
      <Column fill>
        <Button
          icon="calendar-outline"
          label={t('addToCalendar')}
          onPress={() => addToCalendar(calendarEvent)}
        />
      </Column>
    </BottomBar>
  );
}

function EventDetail({ event, onRefresh }) {
  const { t } = useTranslation('events');
  const hasEnded = hasEventEnded(event);
  useMarkFavoriteSeen({ targetType: 'event', targetId: event.id, updatedAt: event.updatedAt });

  return (
    <CoverScreen
      title={event.title}
      cover={
        <PhotoPager
          photos={event.photo ? [event.photo.url] : []}
          illustration={getEventThumbnail(event)}
        />
      }
      actions={<EventTopActions event={event} />}
      footer={!hasEnded && <CalendarBar event={event} />}
      onRefresh={onRefresh}
    >
      <Column gap={8}>
        <Row>
          <Badge icon={EVENT_KINDS[event.kind].icon} label={t(`kinds.${event.kind}`)} />
          {hasEnded && <Badge tone="neutral" label={t('ended')} />}
        </Row>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
      </Column>
      <EventFacts event={event} />
      <Section title={t('about')}>
        <Text selectable>{event.description}</Text>
      </Section>
      {event.venue && <VenueSection event={event} />}
    </CoverScreen>
  );
}

export function EventDetailScreen({ route }) {
  const { t } = useTranslation('events');
  const query = useEventDetail(route.params.eventId);
  return (
    <CoverQueryView query={query} title={t('event')}>
      {(event) => <EventDetail event={event} onRefresh={query.refetch} />}
    </CoverQueryView>
  );
}
