import { PhotoQueue } from '../../gallery/PhotoQueue';

export const communityQueues = [
  { key: 'photos', labelKey: 'gallery:queue', Component: PhotoQueue },
];
