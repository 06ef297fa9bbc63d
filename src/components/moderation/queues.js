import { ModerationLog } from '../../reports/ModerationLog';
import { ReportQueue } from '../../reports/ReportQueue';
import { SuspensionList } from '../../reports/SuspensionList';
import { businessQueues } from './businessQueues';
import { communityQueues } from './communityQueues';
import { helpQueues } from './helpQueues';

/** @type {{ key: string, labelKey: string, Component: Function }[]} `Component` renders the list. */
export const moderationQueues = [
  ...businessQueues,
  ...communityQueues,
  { key: 'reports', labelKey: 'reports:queue.title', Component: ReportQueue },
  ...helpQueues,
  { key: 'suspensions', labelKey: 'reports:suspensions.title', Component: SuspensionList },
  { key: 'log', labelKey: 'reports:log.title', Component: ModerationLog },
];
