import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { NewsAndEventsScreen } from '../../screens/events/NewsAndEventsScreen';

export const eventRoutes = [
  { name: 'NewsAndEvents', path: 'events', component: NewsAndEventsScreen },
  { name: 'EventDetail', path: 'events/:eventId', component: EventDetailScreen },
];
