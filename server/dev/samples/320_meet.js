import { insertProfile, insertSwipe } from '../../src/models/meetModel.js';
import { openConversation } from '../../src/services/conversationService.js';
import { createSamplePhoto, findSampleUser } from './support.js';

// Login, Meet name, age, gender, portrait and interests.
const PROFILES = [
  ['member', 'Anna', 31, 'woman', '09', ['coffee', 'history', 'photography']],
  ['elif', 'Elif', 29, 'woman', '01', ['hiking', 'coffee', 'languages']],
  ['emre', 'Emre', 32, 'man', '02', ['music', 'food', 'sea']],
  ['zeynep', 'Zeynep', 27, 'woman', '03', ['art', 'books', 'languages']],
  ['amara', 'Amara', 30, 'woman', '05', ['dancing', 'travel', 'yoga']],
  ['finn', 'Finn', 34, 'man', '06', ['games', 'technology', 'hiking']],
  ['samuel', 'Samuel', 36, 'man', '10', ['cinema', 'sports', 'photography']],
  ['ingrid', 'Ingrid', 63, 'woman', '07', ['history', 'pets', 'sea']],
];

// Emre is the member's match. Liking Elif or Amara makes another.
const LIKES = [
  ['member', 'emre'],
  ['emre', 'member'],
  ['elif', 'member'],
  ['amara', 'member'],
];

// Cards are ordered by id, so consecutive ids keep the order of PROFILES.
const FIRST_PROFILE_ID = 1e13;

export async function createSamples(transaction) {
  const profiles = {};
  for (const [
    index,
    [login, displayName, age, gender, portrait, interests],
  ] of PROFILES.entries()) {
    const user = await findSampleUser(transaction, login);
    profiles[login] = { id: FIRST_PROFILE_ID + index, userId: user.id };
    await insertProfile(transaction, {
      ...profiles[login],
      displayName,
      age,
      gender,
      interests,
      city: 'istanbul',
      purpose: 'friends',
      photoId: await createSamplePhoto(transaction, user.id, `portrait-${portrait}`),
      preferredGender: 'any',
      minAge: 21,
      maxAge: 70,
      isVisible: true,
      consentedAt: new Date(),
    });
  }
  for (const [fromLogin, toLogin] of LIKES) {
    await insertSwipe(transaction, {
      fromId: profiles[fromLogin].id,
      toId: profiles[toLogin].id,
      isLike: true,
    });
  }
  await openConversation(transaction, {
    kind: 'match',
    userIds: [profiles.member.userId, profiles.emre.userId],
  });
}
