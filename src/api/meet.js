import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MeetProfileResult']>} */
export function getProfile() {
  return client.get('/meet/profile');
}

/** @param {Schemas['MeetProfileInput']} profile */
export function saveProfile(profile) {
  return client.put('/meet/profile', profile);
}

export function deleteProfile() {
  return client.delete('/meet/profile');
}

/** @returns {Promise<Schemas['MeetCardPage']>} */
export function listCards() {
  return client.get('/meet/cards');
}

/** @returns {Promise<Schemas['SwipeResult']>} */
export function recordSwipe(swipe) {
  return client.post('/meet/swipes', swipe);
}

export function blockProfile(profileId) {
  return client.put(`/meet/cards/${profileId}/block`);
}

/** @returns {Promise<Schemas['MatchPage']>} */
export function listMatches(params) {
  return client.get('/meet/matches', { params });
}

export function deleteMatch(conversationId) {
  return client.delete(`/meet/matches/${conversationId}`);
}
