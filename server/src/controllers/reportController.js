import { db } from '../db.js';
import { listOpenReports } from '../models/reportModel.js';
import { listSuspendedUsers } from '../models/userModel.js';
import { serializeReport, serializeSuspension } from '../serializers/reportSerializer.js';
import * as moderationLogService from '../services/moderationLogService.js';
import * as reportService from '../services/reportService.js';
import * as suspensionService from '../services/suspensionService.js';
import { mapPage } from '../utils/paging.js';

export async function createReport(request, response) {
  const id = await reportService.createReport({ ...request.body, reporterId: request.user.id });
  response.status(201).json({ id });
}

export async function listReports(request, response) {
  response.json(mapPage(await listOpenReports(db, request.query), serializeReport));
}

export async function dismissReport({ params, user }, response) {
  await reportService.dismissReport({ reportId: params.id, moderatorId: user.id });
  response.status(204).end();
}

export async function removeReportedContent({ params, user, body }, response) {
  await reportService.removeReportedContent({
    reportId: params.id,
    moderatorId: user.id,
    reason: body.reason,
  });
  response.status(204).end();
}

export async function listSuspensions(request, response) {
  response.json(mapPage(await listSuspendedUsers(db, request.query), serializeSuspension));
}

export async function suspendMember({ params, user, body }, response) {
  await suspensionService.suspendMember({
    userId: params.id,
    moderatorId: user.id,
    reason: body.reason,
  });
  response.status(204).end();
}

export async function restoreMember({ params, user }, response) {
  await suspensionService.restoreMember({ userId: params.id, moderatorId: user.id });
  response.status(204).end();
}

export async function listModerationActions(request, response) {
  response.json(await moderationLogService.listModerationActions(request.query));
}
