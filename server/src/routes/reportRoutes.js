import * as controller from '../controllers/reportController.js';

export function addReportRoutes(router) {
  router.post('/reports', controller.createReport);
  router.get('/moderation/reports', controller.listReports);
  router.post('/moderation/reports/:id/dismiss', controller.dismissReport);
  router.post('/moderation/reports/:id/remove', controller.removeReportedContent);
  router.get('/moderation/suspensions', controller.listSuspensions);
  router.put('/moderation/suspensions/:id', controller.suspendMember);
  router.delete('/moderation/suspensions/:id', controller.restoreMember);
  router.get('/moderation/actions', controller.listModerationActions);
}
