import * as controller from '../controllers/ticketController.js';
import { requireOwner } from '../middleware/ownership.js';

export function addTicketRoutes(router) {
  router.get('/tickets', controller.listTickets);
  router.post('/tickets', controller.createTicket);
  router.get('/tickets/:id', requireOwner('tickets'), controller.getTicket);
  router.post('/tickets/:id/messages', requireOwner('tickets'), controller.addTicketMessage);
  router.post('/tickets/:id/close', requireOwner('tickets'), controller.closeOwnTicket);

  router.get('/moderation/tickets', controller.listTicketQueue);
  router.get('/moderation/tickets/:id', controller.getTicket);
  router.post('/moderation/tickets/:id/messages', controller.answerTicket);
  router.post('/moderation/tickets/:id/close', controller.closeTicket);
}
