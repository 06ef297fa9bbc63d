import { PhotoQueue } from '../gallery/PhotoQueue';
import { TicketQueue } from '../help/TicketQueue';
import { ModerationLog } from '../reports/ModerationLog';
import { ReportQueue } from '../reports/ReportQueue';
import { SuspensionList } from '../reports/SuspensionList';
import { AdQueue } from './AdQueue';
import { ClaimQueue } from './ClaimQueue';
import { ListingQueue } from './ListingQueue';

/** @type {{ key: string, labelKey: string, Component: Function }[]} `Component` renders the list. */
export const moderationQueues = [
  { key: 'listings', labelKey: 'moderation:queues.listings', Component: ListingQueue },
  { key: 'ads', labelKey: 'moderation:queues.ads', Component: AdQueue },
  { key: 'claims', labelKey: 'moderation:queues.claims', Component: ClaimQueue },
  { key: 'photos', labelKey: 'gallery:queue', Component: PhotoQueue },
  { key: 'reports', labelKey: 'reports:queue.title', Component: ReportQueue },
  { key: 'tickets', labelKey: 'help:queue', Component: TicketQueue },
  { key: 'suspensions', labelKey: 'reports:suspensions.title', Component: SuspensionList },
  { key: 'log', labelKey: 'reports:log.title', Component: ModerationLog },
];
