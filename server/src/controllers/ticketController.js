import { db } from '../db.js';
import * as ticketModel from '../models/ticketModel.js';
import { serializeTicket, serializeTicketSummary } from '../serializers/ticketSerializer.js';
import * as ticketService from '../services/ticketService.js';
import { mapPage } from '../utils/paging.js';

function getMessage({ body, params, user }) {
  return { text: body.text, ticketId: params.id, userId: user.id };
}

export async function listTickets(request, response) {
  const page = await ticketModel.listUserTickets(db, request.user.id, request.query);
  response.json(mapPage(page, serializeTicketSummary));
}

export async function listTicketQueue(request, response) {
  response.json(
    mapPage(await ticketModel.listTicketsByStatus(db, request.query), serializeTicketSummary),
  );
}

export async function getTicket(request, response) {
  response.json(serializeTicket(await ticketService.getTicket(request.params.id)));
}

export async function createTicket(request, response) {
  const ticketId = await ticketService.createTicket({ ...request.body, userId: request.user.id });
  response.status(201).json(serializeTicket(await ticketService.getTicket(ticketId)));
}

export async function addTicketMessage(request, response) {
  await ticketService.replyAsMember(getMessage(request));
  response.status(204).end();
}

export async function answerTicket(request, response) {
  await ticketService.replyAsModerator(getMessage(request));
  response.status(204).end();
}

export async function closeOwnTicket(request, response) {
  await ticketService.closeAsMember(request.params.id);
  response.status(204).end();
}

export async function closeTicket(request, response) {
  await ticketService.closeAsModerator(request.params.id, request.user.id);
  response.status(204).end();
}
