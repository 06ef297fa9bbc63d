import { AdQueue } from '../AdQueue';
import { ClaimQueue } from '../ClaimQueue';
import { ListingQueue } from '../ListingQueue';

export const businessQueues = [
  { key: 'listings', labelKey: 'moderation:queues.listings', Component: ListingQueue },
  { key: 'ads', labelKey: 'moderation:queues.ads', Component: AdQueue },
  { key: 'claims', labelKey: 'moderation:queues.claims', Component: ClaimQueue },
];
