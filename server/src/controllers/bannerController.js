import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as bannerModel from '../models/bannerModel.js';
import { serializeBanner, serializeBannerCampaign } from '../serializers/bannerSerializer.js';
import * as bannerService from '../services/bannerService.js';
import { applyEditorChange } from '../services/editorService.js';
import { getEditorEntry } from '../utils/editorEntry.js';
import { mapPage } from '../utils/paging.js';

export async function listBanners(request, response) {
  const banners = await bannerModel.listActiveBanners(db, request.query.city);
  response.json({ items: banners.map(serializeBanner) });
}

export async function countBannerView(request, response) {
  await bannerModel.incrementBannerCount(db, request.params.id, 'viewCount');
  response.status(204).end();
}

export async function countBannerTap(request, response) {
  await bannerModel.incrementBannerCount(db, request.params.id, 'tapCount');
  response.status(204).end();
}

export async function listAllBanners(request, response) {
  response.json(
    mapPage(await bannerModel.listAllBanners(db, request.query), serializeBannerCampaign),
  );
}

export async function getBanner(request, response) {
  response.json(
    serializeBannerCampaign(assertFound(await bannerModel.findBanner(db, request.params.id))),
  );
}

export async function createBanner(request, response) {
  const id = await applyEditorChange(getEditorEntry(request, 'banner'), (transaction) =>
    bannerService.createBanner(transaction, request.body, request.user.id),
  );
  response.status(201).json({ id });
}

export async function updateBanner(request, response) {
  await applyEditorChange(getEditorEntry(request, 'banner'), (transaction) =>
    bannerService.updateBanner(transaction, request.params.id, request.body, request.user.id),
  );
  response.status(204).end();
}

export async function deleteBanner(request, response) {
  await applyEditorChange(getEditorEntry(request, 'banner'), (transaction) =>
    bannerService.deleteBanner(transaction, request.params.id),
  );
  response.status(204).end();
}
