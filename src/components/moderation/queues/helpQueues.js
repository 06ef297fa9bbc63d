import { TicketQueue } from '../../help/TicketQueue';

export const helpQueues = [{ key: 'tickets', labelKey: 'help:queue', Component: TicketQueue }];
