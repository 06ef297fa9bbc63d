import { db } from '../db.js';
import * as adModel from '../models/adModel.js';
import { serializeAd } from '../serializers/adSerializer.js';
import * as adService from '../services/adService.js';
import { mapPage } from '../utils/paging.js';

export async function listAds({ user, query }, response) {
  response.json(mapPage(await adModel.listPublicAds(db, user?.id, query), serializeAd));
}

export async function listOwnAds({ user, query }, response) {
  response.json(mapPage(await adModel.listUserAds(db, user.id, query), serializeAd));
}

export async function getAd({ user, params }, response) {
  response.json(serializeAd(await adService.getVisibleAd(params.id, user)));
}

export async function createAd({ user, body }, response) {
  const ad = await adService.createAd({ userId: user.id, input: body });
  response.status(201).json(serializeAd(ad));
}

export async function reviseAd({ user, params, body }, response) {
  const ad = await adService.reviseAd({ userId: user.id, adId: params.id, input: body });
  response.json(serializeAd(ad));
}

export async function markAdSold({ params }, response) {
  response.json(serializeAd(await adService.markAdSold(params.id)));
}

export async function renewAd({ user, params }, response) {
  response.json(serializeAd(await adService.renewAd({ userId: user.id, adId: params.id })));
}

export async function deleteAd({ params }, response) {
  await db.transaction((transaction) => adService.deleteAd(transaction, params.id));
  response.status(204).end();
}

export async function listPendingAds({ query }, response) {
  response.json(mapPage(await adModel.listPendingAds(db, query), serializeAd));
}

export async function approveAd({ user, params, body }, response) {
  await adService.approveAd({ adId: params.id, version: body.version, moderatorId: user.id });
  response.status(204).end();
}

export async function rejectAd({ user, params, body }, response) {
  await adService.rejectAd({ adId: params.id, moderatorId: user.id, reason: body.reason });
  response.status(204).end();
}
