import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ReportInput']} report */
export function createReport(report) {
  return client.post('/reports', report);
}

/** @returns {Promise<Schemas['ReportPage']>} */
export function listReports(params) {
  return client.get('/moderation/reports', { params });
}

export function dismissReport(reportId) {
  return client.post(`/moderation/reports/${reportId}/dismiss`);
}

export function removeReportedContent({ reportId, reason }) {
  return client.post(`/moderation/reports/${reportId}/remove`, { reason });
}

/** @returns {Promise<Schemas['SuspensionPage']>} */
export function listSuspensions(params) {
  return client.get('/moderation/suspensions', { params });
}

export function suspendMember({ userId, reason }) {
  return client.put(`/moderation/suspensions/${userId}`, { reason });
}

export function restoreMember(userId) {
  return client.delete(`/moderation/suspensions/${userId}`);
}

/** @returns {Promise<Schemas['ModerationActionPage']>} */
export function listModerationActions(params) {
  return client.get('/moderation/actions', { params });
}
