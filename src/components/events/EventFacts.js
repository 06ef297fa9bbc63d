import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { accents } from '../../theme';
import { formatDate, formatTime, getTurkeyDate } from '../../utils/dates';
import { formatEventLocation, formatEventPeriod, isMultiDayEvent } from '../../utils/eventText';
import { joinDetails } from '../../utils/format';
import { describeListing } from '../../utils/listingText';
import { ListRow, RowGroup } from '../ui';

function formatDay(instant) {
  return formatDate(getTurkeyDate(instant), 'dddd, D MMMM');
}

/** When and where an event takes place. */
export function EventFacts({ event }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { startsAt, endsAt, venue } = event;
  const isMultiDay = isMultiDayEvent(event);
  const startTime = isMultiDay
    ? joinDetails(t('starts'), formatTime(startsAt))
    : formatEventPeriod(event, { showsDate: false });

  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        color={accents.indigo}
        title={formatDay(startsAt)}
        subtitle={t('turkeyTime', { time: startTime })}
      />
      {isMultiDay && (
        <ListRow
          icon="flag"
          color={accents.orange}
          title={formatDay(endsAt)}
          subtitle={joinDetails(t('ends'), formatTime(endsAt))}
        />
      )}
      <ListRow
        icon="location"
        color={accents.coral}
        title={formatEventLocation(event)}
        subtitle={venue && describeListing(venue)}
        onPress={venue && (() => navigation.navigate('ListingDetail', { listingId: venue.id }))}
      />
    </RowGroup>
  );
}
