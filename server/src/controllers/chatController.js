import { db } from '../db.js';
import * as conversationModel from '../models/conversationModel.js';
import { listActiveShares } from '../models/locationShareModel.js';
import * as messageModel from '../models/messageModel.js';
import {
  serializeConversation,
  serializeLocationShare,
  serializeMessage,
} from '../serializers/chatSerializer.js';
import * as conversationService from '../services/conversationService.js';
import * as enquiryService from '../services/enquiryService.js';
import * as shareService from '../services/locationShareService.js';
import * as messageService from '../services/messageService.js';
import { mapPage } from '../utils/paging.js';

function getParticipant({ params, user }) {
  return { conversationId: params.id, userId: user.id };
}

export async function listConversations({ user, query }, response) {
  response.json(
    mapPage(await conversationModel.listConversations(db, user.id, query), serializeConversation),
  );
}

export async function getConversation(request, response) {
  response.json(
    serializeConversation(await conversationService.getConversation(db, getParticipant(request))),
  );
}

export async function openConversation({ user, body }, response) {
  const id =
    body.kind === 'friend'
      ? await conversationService.getFriendConversationId([user.id, body.subjectId])
      : await enquiryService.openEnquiry(user.id, body);
  response.json({ id });
}

export async function markConversationRead(request, response) {
  await conversationService.markConversationRead(getParticipant(request), request.body.messageId);
  response.status(204).end();
}

export async function listMessages(request, response) {
  const { id, userId } = await conversationService.getConversation(db, getParticipant(request));
  const page = await messageModel.listMessages(db, id, request.query);
  response.json(mapPage(page, (message) => serializeMessage(message, userId)));
}

export async function sendMessage(request, response) {
  const message = await messageService.sendMessage(getParticipant(request), request.body);
  response.status(201).json(serializeMessage(message, request.user.id));
}

export async function listLocationShares(request, response) {
  const { id, userId } = await conversationService.getConversation(db, getParticipant(request));
  const shares = await listActiveShares(db, id);
  response.json({ items: shares.map((share) => serializeLocationShare(share, userId)) });
}

export async function startLocationShare(request, response) {
  const share = await shareService.startShare(getParticipant(request), request.body);
  response.status(201).json(serializeLocationShare(share, request.user.id));
}

export async function updatePosition({ user, params, body }, response) {
  await shareService.updatePosition({ shareId: params.id, userId: user.id }, body);
  response.status(204).end();
}

export async function stopLocationShare({ user, params }, response) {
  await shareService.stopShare({ shareId: params.id, userId: user.id });
  response.status(204).end();
}
