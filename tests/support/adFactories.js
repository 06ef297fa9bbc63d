import { buildAuthor } from './factories';

export function buildAd(fields) {
  return {
    id: '60',
    userId: '2',
    author: buildAuthor(),
    title: 'Three-seat sofa',
    description: 'Two years old.',
    category: 'furniture',
    price: 9500,
    currency: 'TRY',
    city: 'istanbul',
    photos: [],
    contactMethod: 'chat',
    phone: null,
    status: 'active',
    rejectReason: null,
    version: 1,
    submittedAt: '2026-07-01T09:00:00.000Z',
    publishedAt: '2026-07-01T10:00:00.000Z',
    expiresAt: '2026-07-31T10:00:00.000Z',
    ...fields,
  };
}
