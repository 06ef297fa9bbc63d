import { serializePhoto } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

export function serializeMember(row) {
  return {
    ...serializeAuthor(row),
    city: row.city,
    friendship: row.friendship ?? 'none',
    isFollowing: row.isFollowing,
  };
}

export function serializeMemberProfile(row) {
  return {
    ...serializeMember(row),
    friendCount: Number(row.friendCount),
    followerCount: Number(row.followerCount),
    tipCount: Number(row.tipCount),
    createdAt: row.createdAt,
  };
}

/** A block made in Meet shows only the Meet profile's name and photo. */
export function serializeBlock(row) {
  const isFromMeet = row.meetName !== null;
  return {
    id: row.id,
    displayName: isFromMeet ? row.meetName : row.authorName,
    avatar: serializePhoto(isFromMeet ? row.photoId : row.authorAvatarId),
    isFromMeet,
    createdAt: row.createdAt,
  };
}
