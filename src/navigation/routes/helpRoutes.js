import { HelpScreen } from '../../screens/help/HelpScreen';
import { NewTicketScreen } from '../../screens/help/NewTicketScreen';
import { QueuedTicketScreen } from '../../screens/help/QueuedTicketScreen';
import { TicketScreen } from '../../screens/help/TicketScreen';

export const helpRoutes = [
  { name: 'Help', path: 'help', component: HelpScreen },
  {
    name: 'NewTicket',
    path: 'tickets/new',
    component: NewTicketScreen,
    access: 'member',
    titleKey: 'help:newTicket',
  },
  {
    name: 'Ticket',
    path: 'tickets/:ticketId',
    component: TicketScreen,
    access: 'member',
    titleKey: 'help:title',
  },
  {
    name: 'QueuedTicket',
    path: 'moderation/tickets/:ticketId',
    component: QueuedTicketScreen,
    access: 'moderator',
    titleKey: 'help:queue',
  },
];
