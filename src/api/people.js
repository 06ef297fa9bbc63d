import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MemberPage']>} */
export function searchMembers(params) {
  return client.get('/members', { params });
}

/** @returns {Promise<Schemas['MemberPage']>} */
export function listSuggestedMembers(params) {
  return client.get('/me/suggestions', { params });
}

/** @returns {Promise<Schemas['MemberPage']>} */
export function listRelatedMembers(params) {
  return client.get('/me/relationships', { params });
}

/** @returns {Promise<Schemas['MemberProfile']>} */
export function getMemberProfile(memberId) {
  return client.get(`/members/${memberId}`);
}

export function addFriend(memberId) {
  return client.put(`/members/${memberId}/friendship`);
}

export function removeFriend(memberId) {
  return client.delete(`/members/${memberId}/friendship`);
}

export function followMember(memberId) {
  return client.put(`/members/${memberId}/follow`);
}

export function unfollowMember(memberId) {
  return client.delete(`/members/${memberId}/follow`);
}

export function blockMember(memberId) {
  return client.put(`/members/${memberId}/block`);
}

/** @returns {Promise<Schemas['BlockPage']>} */
export function listBlocks(params) {
  return client.get('/blocks', { params });
}

export function deleteBlock(blockId) {
  return client.delete(`/blocks/${blockId}`);
}
