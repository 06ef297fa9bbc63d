import { groupBy, map } from 'lodash-es';
import { db } from '../db.js';
import * as moderationLogModel from '../models/moderationLogModel.js';
import { findTargetNames } from '../models/moderationTargetModel.js';
import { mapPage } from '../utils/paging.js';

/** Names are read from the targets, so that the log keeps no text of a deleted account. */
export async function listModerationActions(paging) {
  const page = await moderationLogModel.listModerationActions(db, paging);
  const namesByType = {};
  for (const [targetType, entries] of Object.entries(groupBy(page.items, 'targetType'))) {
    namesByType[targetType] = await findTargetNames(db, targetType, map(entries, 'targetId'));
  }
  return mapPage(page, ({ deletedTargetName, ...entry }) => ({
    ...entry,
    targetName: namesByType[entry.targetType][entry.targetId] || deletedTargetName,
  }));
}
