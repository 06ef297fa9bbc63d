import { db } from '../db.js';
import { assertFound } from '../errors.js';
import { findOpenReport, insertReport } from '../models/reportModel.js';
import { lockUser } from '../models/userModel.js';
import { REPORT_TARGETS } from './reportTargets/index.js';

/** Stores a report with a copy of its target, and returns its id. A repeat returns the open one. */
export function createReport(report) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, report.reporterId);
    const target = assertFound(
      await REPORT_TARGETS[report.targetType].load(transaction, report.targetId, report.reporterId),
    );
    const openReport = await findOpenReport(transaction, report);
    return openReport?.id ?? insertReport(transaction, { ...report, ...target });
  });
}
