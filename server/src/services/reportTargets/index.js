import { adTargets } from './adTargets.js';
import { catalogTargets } from './catalogTargets.js';
import { communityTargets } from './communityTargets.js';

/**
 * @typedef {object} ReportTarget
 * @property {(connection, targetId: string, reporterId: string) => Promise<{ authorId: string | null,
 *   snapshot: { title?: string, text?: string, mediaIds?: string[] } } | undefined>} load
 *   Returns the author and a copy of the content, or undefined if the reporter cannot see it.
 * @property {(transaction, targetId: string, reason: string) => Promise<void>} remove
 *   Removes the content. It does nothing if the content no longer exists.
 */

/** @type {Record<string, ReportTarget>} */
export const REPORT_TARGETS = { ...catalogTargets, ...adTargets, ...communityTargets };
