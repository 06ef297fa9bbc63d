import { useTranslation } from 'react-i18next';
import { CityButton } from '../../components/catalog/CityButton';
import { EventCalendar } from '../../components/events/EventCalendar';
import { NewsList } from '../../components/events/NewsList';
import { Screen, SegmentedControl } from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import { useSegmentParam } from '../../hooks/useSegmentParam';

export function NewsAndEventsScreen() {
  const { t } = useTranslation('events');
  const { city } = useArea();
  const segments = useSegmentParam(['events', 'news'], t);
  return (
    <Screen
      title={t('title')}
      actions={<CityButton />}
      headerContent={<SegmentedControl isInHeader {...segments} />}
    >
      {segments.value === 'events' ? <EventCalendar city={city} /> : <NewsList city={city} />}
    </Screen>
  );
}
