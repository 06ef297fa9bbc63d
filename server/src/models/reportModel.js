import { insertRow } from '../db.js';
import { fetchPage, sortOldestFirst } from '../utils/paging.js';
import { AUTHOR_COLUMNS } from './userModel.js';

export function findOpenReport(connection, { reporterId, targetType, targetId }) {
  return connection('reports').where({ reporterId, targetType, targetId, status: 'open' }).first();
}

export function insertReport(connection, { snapshot, ...report }) {
  return insertRow(connection, 'reports', {
    ...report,
    snapshot: JSON.stringify(snapshot),
    createdAt: new Date(),
  });
}

export function lockReport(transaction, reportId) {
  return transaction('reports').where({ id: reportId }).forUpdate().first();
}

export function listOpenReports(connection, paging) {
  const query = connection('reports')
    .leftJoin('users', 'users.id', 'reports.authorId')
    .leftJoin({ reporters: 'users' }, 'reporters.id', 'reports.reporterId')
    .where('reports.status', 'open')
    .select('reports.*', AUTHOR_COLUMNS, 'users.suspendedAt', {
      reporterName: 'reporters.displayName',
    });
  return fetchPage(query, paging, sortOldestFirst('reports'));
}

/** @param {{ id: string } | { targetType: string, targetId: string }} condition */
export function resolveReports(transaction, condition) {
  return transaction('reports').where(condition).update({ status: 'resolved' });
}

/** Removes a user from the reports about their content, and their text from those they sent. */
export async function anonymizeReports(transaction, userId) {
  await transaction('reports').where({ authorId: userId }).update({ authorId: null });
  await transaction('reports').where({ reporterId: userId }).update({ details: null });
}

/** Erases and returns the snapshots of resolved reports that have no author. */
export async function eraseAuthorlessSnapshots(transaction) {
  const reports = await transaction('reports')
    .where({ status: 'resolved', authorId: null })
    .whereNotNull('snapshot')
    .forUpdate();
  await transaction('reports')
    .whereIn(
      'id',
      reports.map((report) => report.id),
    )
    .update({ snapshot: null });
  return reports.map((report) => JSON.parse(report.snapshot));
}

export function listSentReports(connection, reporterId) {
  return connection('reports')
    .where({ reporterId })
    .select('targetType', 'reason', 'details', 'status', 'createdAt');
}
