import * as reportService from '../services/reportService.js';

export async function createReport(request, response) {
  const id = await reportService.createReport({ ...request.body, reporterId: request.user.id });
  response.status(201).json({ id });
}
