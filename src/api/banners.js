import { client } from './client';

/** @returns {Promise<import('./schema').components['schemas']['BannerList']>} */
export function listBanners(params) {
  return client.get('/ads/banners', { params });
}

export function countBannerView(bannerId) {
  return client.post(`/ads/banners/${bannerId}/views`);
}

export function countBannerTap(bannerId) {
  return client.post(`/ads/banners/${bannerId}/taps`);
}
