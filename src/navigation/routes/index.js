import { accountRoutes } from './accountRoutes';
import { adRoutes } from './adRoutes';
import { billRoutes } from './billRoutes';
import { bookingRoutes } from './bookingRoutes';
import { businessRoutes } from './businessRoutes';
import { catalogRoutes } from './catalogRoutes';
import { channelRoutes } from './channelRoutes';
import { chatRoutes } from './chatRoutes';
import { communityRoutes } from './communityRoutes';
import { editorRoutes } from './editorRoutes';
import { eventRoutes } from './eventRoutes';
import { guideRoutes } from './guideRoutes';
import { helpRoutes } from './helpRoutes';
import { meetRoutes } from './meetRoutes';
import { moderationRoutes } from './moderationRoutes';
import { taxiRoutes } from './taxiRoutes';
import { tipRoutes } from './tipRoutes';

/**
 * The screens of the root stack.
 * @type {{ name: string, path: string, component: Function, options?: object,
 *   access?: 'member' | 'moderator', titleKey?: string }[]}
 *   `path` is the deep link. `titleKey` titles the state that a user without `access` sees.
 */
export const routes = [
  ...accountRoutes,
  ...adRoutes,
  ...billRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...catalogRoutes,
  ...channelRoutes,
  ...chatRoutes,
  ...communityRoutes,
  ...editorRoutes,
  ...eventRoutes,
  ...guideRoutes,
  ...helpRoutes,
  ...meetRoutes,
  ...moderationRoutes,
  ...taxiRoutes,
  ...tipRoutes,
];
