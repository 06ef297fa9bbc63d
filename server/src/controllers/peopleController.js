import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as blockModel from '../models/blockModel.js';
import * as memberModel from '../models/memberModel.js';
import {
  serializeBlock,
  serializeMember,
  serializeMemberProfile,
} from '../serializers/memberSerializer.js';
import * as blockService from '../services/blockService.js';
import * as friendService from '../services/friendService.js';
import { mapPage } from '../utils/paging.js';

export async function searchMembers({ user, query }, response) {
  response.json(mapPage(await memberModel.searchMembers(db, user.id, query), serializeMember));
}

export async function listSuggestedMembers({ user, query }, response) {
  response.json(mapPage(await memberModel.listSuggestedMembers(db, user, query), serializeMember));
}

export async function listRelatedMembers({ user, query }, response) {
  response.json(mapPage(await memberModel.listRelatedMembers(db, user.id, query), serializeMember));
}

export async function getMember({ user, params }, response) {
  const member = assertFound(await memberModel.findMemberProfile(db, user.id, params.id));
  response.json(serializeMemberProfile(member));
}

export async function addFriend({ user, params }, response) {
  await friendService.addFriend(user, params.id);
  response.status(204).end();
}

export async function removeFriend({ user, params }, response) {
  await friendService.removeFriend(user, params.id);
  response.status(204).end();
}

export async function followMember({ user, params }, response) {
  await friendService.setFollowing(user, params.id, true);
  response.status(204).end();
}

export async function unfollowMember({ user, params }, response) {
  await friendService.setFollowing(user, params.id, false);
  response.status(204).end();
}

export async function blockMember({ user, params }, response) {
  await blockService.blockMember({ userId: user.id, otherId: params.id });
  response.status(204).end();
}

export async function listBlocks({ user, query }, response) {
  response.json(mapPage(await blockModel.listBlocks(db, user.id, query), serializeBlock));
}

export async function deleteBlock({ params }, response) {
  await blockService.deleteBlock(params.id);
  response.status(204).end();
}
