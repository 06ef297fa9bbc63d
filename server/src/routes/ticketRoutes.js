import { Router } from 'express';
import * as controller from '../controllers/ticketController.js';
import { requireOwner } from '../middleware/ownership.js';

export const ticketRouter = Router();

ticketRouter.get('/tickets', controller.listTickets);
ticketRouter.post('/tickets', controller.createTicket);
ticketRouter.get('/tickets/:id', requireOwner('tickets'), controller.getTicket);
ticketRouter.post('/tickets/:id/messages', requireOwner('tickets'), controller.addTicketMessage);
ticketRouter.post('/tickets/:id/close', requireOwner('tickets'), controller.closeOwnTicket);

ticketRouter.get('/moderation/tickets', controller.listTicketQueue);
ticketRouter.get('/moderation/tickets/:id', controller.getTicket);
ticketRouter.post('/moderation/tickets/:id/messages', controller.answerTicket);
ticketRouter.post('/moderation/tickets/:id/close', controller.closeTicket);
