import { buildAuthor } from './factories';

const CREATED_AT = '2026-05-01T10:00:00.000Z';
const PHOTO = {
  id: 'a'.repeat(32),
  url: 'http://api.test/photo.jpg',
  thumbUrl: 'http://api.test/thumb.jpg',
};

export function buildMemberProfile(fields) {
  return {
    ...buildAuthor(),
    city: 'istanbul',
    friendship: 'none',
    isFollowing: false,
    friendCount: 24,
    followerCount: 61,
    tipCount: 12,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildPost(fields) {
  return {
    id: '30',
    userId: '2',
    author: buildAuthor(),
    text: 'Sunset in Moda',
    media: [],
    audience: 'everyone',
    city: 'istanbul',
    likeCount: 4,
    commentCount: 0,
    isLiked: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildGalleryPhoto(fields) {
  return {
    ...PHOTO,
    id: '40',
    userId: '2',
    author: buildAuthor(),
    caption: 'Galata at dusk',
    city: 'istanbul',
    listingId: null,
    listingName: null,
    status: 'approved',
    rejectReason: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMeetCard(fields) {
  return {
    id: '50',
    displayName: 'Elif',
    age: 29,
    city: 'istanbul',
    purpose: 'friends',
    interests: ['coffee'],
    photo: PHOTO,
    ...fields,
  };
}

export function buildMeetProfile(fields) {
  return buildMeetCard({
    id: '51',
    displayName: 'Anna',
    gender: 'woman',
    preferredGender: 'any',
    minAge: 18,
    maxAge: 99,
    visible: true,
    hasConsented: true,
    ...fields,
  });
}

export function buildConversation(fields) {
  return {
    id: '60',
    kind: 'friend',
    peer: buildAuthor(),
    subject: null,
    lastMessage: null,
    unreadCount: 0,
    isClosed: false,
    activeAt: CREATED_AT,
    peerReadMessageId: null,
    ...fields,
  };
}

export function buildMessage(fields) {
  return {
    id: '70',
    conversationId: '60',
    isOwn: false,
    clientKey: null,
    kind: 'text',
    text: 'Merhaba',
    targetId: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** A share of 15 minutes that starts now. */
export function buildLocationShare(fields) {
  const now = Date.now();
  return {
    id: '70',
    conversationId: '60',
    isOwn: true,
    lat: 40.99,
    lng: 29.03,
    updatedAt: new Date(now).toISOString(),
    expiresAt: new Date(now + 15 * 60_000).toISOString(),
    ...fields,
  };
}
