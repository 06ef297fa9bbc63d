import { Router } from 'express';
import * as controller from '../controllers/reportController.js';

export const reportRouter = Router();

reportRouter.post('/reports', controller.createReport);
reportRouter.get('/moderation/reports', controller.listReports);
reportRouter.post('/moderation/reports/:id/dismiss', controller.dismissReport);
reportRouter.post('/moderation/reports/:id/remove', controller.removeReportedContent);
reportRouter.get('/moderation/suspensions', controller.listSuspensions);
reportRouter.put('/moderation/suspensions/:id', controller.suspendMember);
reportRouter.delete('/moderation/suspensions/:id', controller.restoreMember);
reportRouter.get('/moderation/actions', controller.listModerationActions);
