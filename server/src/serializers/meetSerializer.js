import { serializePhoto } from './mediaSerializer.js';

/** What other members see of a Meet profile. It must never contain `userId`. */
export function serializeMeetCard(row) {
  return {
    id: row.id,
    displayName: row.displayName,
    age: row.age,
    city: row.city,
    purpose: row.purpose,
    interests: JSON.parse(row.interests),
    photo: serializePhoto(row.photoId),
  };
}

export function serializeOwnMeetProfile(row) {
  return {
    ...serializeMeetCard(row),
    gender: row.gender,
    preferredGender: row.preferredGender,
    minAge: row.minAge,
    maxAge: row.maxAge,
    visible: row.isVisible,
    hasConsented: row.consentedAt !== null,
  };
}

export function serializeMatch(row) {
  return {
    conversationId: row.conversationId,
    profile: serializeMeetCard(row),
    createdAt: row.createdAt,
  };
}
