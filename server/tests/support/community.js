import { getUserRoom, io } from '../../src/realtime/emitter.js';
import { connectSocket, waitForEvent } from './api.js';
import { createFriendship, createMatch, createMeetProfile } from './communityFactories.js';
import { createListing } from './factories.js';
import { createMember } from './members.js';

const POSITION = { lat: 40.9903, lng: 29.0292 };

export async function createMemberPair() {
  return { anna: await createMember(), deniz: await createMember({ displayName: 'Deniz Aksoy' }) };
}

export async function createFriends() {
  const { anna, deniz } = await createMemberPair();
  return { anna, deniz, conversationId: await createFriendship(anna, deniz) };
}

/** Creates a member whose `profile` property is a Meet profile with `profileFields`. */
export async function createMeetMember(profileFields, userFields) {
  const member = await createMember(userFields);
  return { ...member, profile: await createMeetProfile(member, profileFields) };
}

export async function createMatchedMembers() {
  const anna = await createMeetMember();
  const deniz = await createMeetMember({ displayName: 'Dee' }, { displayName: 'Deniz Aksoy' });
  return { anna, deniz, conversationId: await createMatch(anna.profile, deniz.profile) };
}

export async function listItems(member, path) {
  const response = await member.api.get(path).expect(200);
  return response.body.items;
}

export function postMessage(member, conversationId, fields) {
  return member.api
    .post(`/conversations/${conversationId}/messages`)
    .send({ text: 'Merhaba', ...fields });
}

export function blockMember(blocker, blocked) {
  return blocker.api.put(`/members/${blocked.id}/block`).expect(204);
}

/** Writes to a new listing of `owner`, and returns the id of the conversation. */
export async function sendEnquiry(customer, owner) {
  const listing = await createListing({ ownerId: owner.id });
  const { body } = await customer.api
    .post('/conversations')
    .send({ kind: 'listing', subjectId: listing.id });
  await postMessage(customer, body.id).expect(201);
  return body.id;
}

export function postLocationShare(member, conversationId, minutes = 15) {
  return member.api
    .post(`/conversations/${conversationId}/location-shares`)
    .send({ minutes, ...POSITION });
}

export function postSwipe(member, otherMember, isLike = true) {
  return member.api.post('/meet/swipes').send({ profileId: otherMember.profile.id, isLike });
}

/** Opens a socket, and returns a function that lists every event emitted to it so far. */
export async function recordEvents(member) {
  const socket = await connectSocket(member);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  return async function listEvents() {
    // A socket delivers events in order, so all earlier events arrive before this marker.
    const marker = waitForEvent(socket, 'marker');
    io.to(getUserRoom(member.id)).emit('marker');
    await marker;
    return events.filter(({ name }) => name !== 'marker');
  };
}
