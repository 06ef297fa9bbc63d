import { Router } from 'express';
import * as controller from '../controllers/eventController.js';

export const eventRouter = Router();

eventRouter.get('/events', controller.listEvents);
eventRouter.get('/events/dates', controller.listEventDates);
eventRouter.get('/events/:id', controller.getEvent);

eventRouter.get('/moderation/events', controller.listAllEvents);
eventRouter.post('/moderation/events', controller.createEvent);
eventRouter.get('/moderation/events/:id', controller.getEvent);
eventRouter.put('/moderation/events/:id', controller.updateEvent);
eventRouter.delete('/moderation/events/:id', controller.deleteEvent);
