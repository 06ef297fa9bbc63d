import { useMutation, useQuery } from '@tanstack/react-query';
import * as galleryApi from '../../api/gallery';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['gallery', 'moderation'] };

/** @param {{ scope: 'all' | 'city' | 'own', city?: string }} filter */
export function useGalleryPhotos({ scope, city }) {
  return usePagedQuery({
    queryKey: ['gallery', scope],
    fetchPage: scope === 'own' ? galleryApi.listOwnPhotos : galleryApi.listPhotos,
    params: scope === 'city' ? { city } : {},
    ...OFFLINE_QUERY,
  });
}

export function useGalleryPhoto(photoId) {
  return useQuery({
    queryKey: ['gallery', 'detail', photoId],
    queryFn: () => galleryApi.getPhoto(photoId),
  });
}

export function useSubmitPhoto() {
  return useMutation({ mutationFn: galleryApi.submitPhoto, meta });
}

export function useDeletePhoto(onSuccess) {
  return useMutation({ mutationFn: galleryApi.deletePhoto, onSuccess, meta });
}
