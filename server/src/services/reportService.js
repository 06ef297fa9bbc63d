import { db } from '../db.js';
import { assertFound } from '../errors.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import * as reportModel from '../models/reportModel.js';
import { lockUser } from '../models/userModel.js';
import { assertStatusTransition } from '../utils/statusTransitions.js';
import { copyMedia, releaseMedia } from './mediaService.js';
import { enqueueNotification } from './notificationService.js';
import { REPORT_TARGETS } from './reportTargets/index.js';

const TRANSITIONS = { open: ['resolved'] };

/** Stores a report with a copy of its target, and returns its id. A repeat returns the open one. */
export function createReport(report) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, report.reporterId);
    const { authorId, snapshot } = assertFound(
      await REPORT_TARGETS[report.targetType].load(transaction, report.targetId, report.reporterId),
    );
    const openReport = await reportModel.findOpenReport(transaction, report);
    if (openReport) {
      return openReport.id;
    }
    // The copies have URLs that only moderators receive, so the originals can still be deleted.
    const { title = null, text = null, mediaIds = [] } = snapshot;
    const media = await copyMedia(transaction, mediaIds);
    return reportModel.insertReport(transaction, {
      ...report,
      authorId,
      snapshot: { title, text, media },
    });
  });
}

/** Erases the copies in reports that are resolved and whose author has no account. */
export async function eraseExpiredSnapshots(transaction) {
  const snapshots = await reportModel.eraseAuthorlessSnapshots(transaction);
  await releaseMedia(
    transaction,
    snapshots.flatMap((snapshot) => snapshot.media.map(({ id }) => id)),
  );
}

async function lockOpenReport(transaction, reportId) {
  const report = assertFound(await reportModel.lockReport(transaction, reportId));
  assertStatusTransition(TRANSITIONS, report.status, 'resolved');
  return report;
}

export function dismissReport({ reportId, moderatorId }) {
  return db.transaction(async (transaction) => {
    await lockOpenReport(transaction, reportId);
    await reportModel.resolveReports(transaction, { id: reportId });
    await eraseExpiredSnapshots(transaction);
    await logModerationAction(transaction, {
      moderatorId,
      action: 'dismiss',
      targetType: 'report',
      targetId: reportId,
    });
  });
}

/** Removes the reported content, tells its author why, and resolves every report about it. */
export function removeReportedContent({ reportId, moderatorId, reason }) {
  return db.transaction(async (transaction) => {
    const { targetType, targetId, authorId } = await lockOpenReport(transaction, reportId);
    await REPORT_TARGETS[targetType].remove(transaction, targetId, reason);
    await reportModel.resolveReports(transaction, { targetType, targetId });
    await eraseExpiredSnapshots(transaction);
    await logModerationAction(transaction, {
      moderatorId,
      action: 'remove',
      targetType,
      targetId,
      reason,
    });
    await enqueueNotification(transaction, {
      userId: authorId,
      topic: 'account',
      type: 'contentRemoved',
      params: { context: targetType, reason },
      link: '/legal/terms',
    });
  });
}
