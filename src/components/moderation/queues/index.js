import { businessQueues } from './businessQueues';
import { communityQueues } from './communityQueues';
import { helpQueues } from './helpQueues';

/** @type {{ key: string, labelKey: string, Component: Function }[]} `Component` renders the list. */
export const moderationQueues = [...businessQueues, ...communityQueues, ...helpQueues];
