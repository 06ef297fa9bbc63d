import { randomInt } from 'node:crypto';
import { fetchPage, sortOldestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';

/** The id is random, so it has no relation to the member's id and cannot be enumerated. */
function generateProfileId() {
  return String(randomInt(1e13, 1e14));
}

function convertToRow(profile) {
  return { ...profile, interests: JSON.stringify(profile.interests) };
}

/** Selects the profiles of the members who are neither suspended nor hidden by a block. */
function selectOtherProfiles(connection, viewerId) {
  return connection('meetProfiles')
    .joinRaw('STRAIGHT_JOIN users ON users.id = meet_profiles.user_id')
    .select('meetProfiles.*')
    .whereNull('users.suspendedAt')
    .whereNot('meetProfiles.userId', viewerId)
    .modify(excludeBlockedUsers, viewerId, 'meetProfiles.userId');
}

/** Selects the visible profiles that fit the preferences of `profile`, and that it fits in turn. */
function selectCompatibleProfiles(connection, profile) {
  const query = selectOtherProfiles(connection, profile.userId)
    .where({ 'meetProfiles.city': profile.city, purpose: profile.purpose, isVisible: true })
    .whereBetween('age', [profile.minAge, profile.maxAge])
    .where('minAge', '<=', profile.age)
    .where('maxAge', '>=', profile.age)
    .whereIn('preferredGender', ['any', profile.gender]);
  return profile.preferredGender === 'any'
    ? query
    : query.where({ gender: profile.preferredGender });
}

export function listCards(connection, profile, paging) {
  const swipes = connection('meetSwipes').where({
    fromId: profile.id,
    toId: connection.ref('meetProfiles.id'),
  });
  const query = selectCompatibleProfiles(connection, profile).whereNotExists(swipes);
  return fetchPage(query, paging, sortOldestFirst('meetProfiles'));
}

export function findCompatibleProfile(connection, profile, otherProfileId) {
  return selectCompatibleProfiles(connection, profile)
    .where('meetProfiles.id', otherProfileId)
    .first();
}

/** A match is a conversation of the kind 'match'. */
export function listMatches(connection, userId, paging) {
  const query = selectOtherProfiles(connection, userId)
    .join('participants', 'participants.peerId', 'meetProfiles.userId')
    .join('conversations', 'conversations.id', 'participants.conversationId')
    .select('participants.conversationId', 'conversations.createdAt')
    .where({ 'participants.userId': userId, 'conversations.kind': 'match' });
  return fetchPage(query, paging, [{ column: 'participants.conversationId', order: 'desc' }]);
}

/** @param {{ id: string } | { userId: string }} condition */
export function findProfile(connection, condition) {
  return connection('meetProfiles').where(condition).first();
}

export async function insertProfile(connection, fields) {
  const profile = { id: generateProfileId(), ...fields };
  await connection('meetProfiles').insert(convertToRow(profile));
  return profile.id;
}

export function updateProfile(connection, profileId, fields) {
  return connection('meetProfiles').where({ id: profileId }).update(convertToRow(fields));
}

export function deleteProfile(connection, profileId) {
  return connection('meetProfiles').where({ id: profileId }).delete();
}

/** Keeps the first swipe if the profile has already swiped on `swipe.toId`. */
export function insertSwipe(connection, swipe) {
  return connection('meetSwipes')
    .insert({ ...swipe, createdAt: new Date() })
    .onConflict()
    .ignore();
}

export function listSwipes(connection, profileId) {
  return connection('meetSwipes')
    .where({ fromId: profileId })
    .select({ profileId: 'toId' }, 'isLike', 'createdAt');
}

function selectLikesBetween(connection, profileIds) {
  return connection('meetSwipes')
    .whereIn('fromId', profileIds)
    .whereIn('toId', profileIds)
    .where({ isLike: true });
}

export async function hasMutualLike(connection, profileIds) {
  const likes = await selectLikesBetween(connection, profileIds);
  return likes.length === 2;
}

/** Turns the likes between two users into skips, so that they do not match again. */
export async function revokeLikes(connection, userIds) {
  const profileIds = await connection('meetProfiles').whereIn('userId', userIds).pluck('id');
  await selectLikesBetween(connection, profileIds).update({ isLike: false });
}
