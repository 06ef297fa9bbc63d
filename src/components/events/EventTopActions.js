import { useTranslation } from 'react-i18next';
import { useSendToChatAction } from '../../hooks/chat/useSendToChatAction';
import { useShareLink } from '../../hooks/useShareLink';
import { formatEventLocation, formatEventPeriod } from '../../utils/eventText';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { IconButton } from '../ui';

export function EventTopActions({ event }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const { label, disabled, onPress } = useSendToChatAction({ kind: 'event', targetId: event.id });

  function shareEvent() {
    shareLink({
      lines: [event.title, formatEventPeriod(event), formatEventLocation(event)],
      path: `/events/${event.id}`,
    });
  }

  return (
    <>
      <IconButton
        variant="surface"
        icon="paper-plane-outline"
        label={label}
        disabled={disabled}
        onPress={onPress}
      />
      <IconButton variant="surface" icon="share-outline" label={t('share')} onPress={shareEvent} />
      <FavoriteButton variant="surface" targetType="event" targetId={event.id} name={event.title} />
    </>
  );
}
