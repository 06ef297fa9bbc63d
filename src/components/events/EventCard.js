import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  describeEvent,
  formatEventPeriod,
  getEventThumbnail,
  hasEventEnded,
} from '../../utils/eventText';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { Badge, Row, Text, ThumbnailCard } from '../ui';

/** `onOpen` is called before the event opens. */
export function EventCard({ event, showsDate, badge, onOpen }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const status = hasEventEnded(event) ? <Badge tone="neutral" label={t('ended')} /> : badge;

  function openEvent() {
    onOpen?.();
    navigation.navigate('EventDetail', { eventId: event.id });
  }

  return (
    <ThumbnailCard
      image={getEventThumbnail(event)}
      overline={formatEventPeriod(event, { showsDate })}
      title={event.title}
      action={<FavoriteButton targetType="event" targetId={event.id} name={event.title} />}
      onPress={openEvent}
    >
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {describeEvent(event)}
      </Text>
      {status && <Row>{status}</Row>}
    </ThumbnailCard>
  );
}
