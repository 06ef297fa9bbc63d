import * as controller from '../controllers/eventController.js';

export function addEventRoutes(router) {
  router.get('/events', controller.listEvents);
  router.get('/events/dates', controller.listEventDates);
  router.get('/events/:id', controller.getEvent);

  router.get('/moderation/events', controller.listAllEvents);
  router.post('/moderation/events', controller.createEvent);
  router.get('/moderation/events/:id', controller.getEvent);
  router.put('/moderation/events/:id', controller.updateEvent);
  router.delete('/moderation/events/:id', controller.deleteEvent);
}
