import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { communityTargets } from '../../src/services/reportTargets/communityTargets.js';
import { createFriends, listItems, postMessage } from '../support/community.js';
import {
  createGalleryPhoto,
  createMeetProfile,
  createPost,
} from '../support/communityFactories.js';
import { createMember } from '../support/members.js';

/** Each function creates content by `deniz` that `anna` can see, and returns its id. */
const TARGET_FACTORIES = {
  post: async ({ deniz }) => (await createPost(deniz, { audience: 'friends' })).id,
  async comment({ anna, deniz }) {
    const post = await createPost(anna, { audience: 'friends' });
    return (await deniz.api.post(`/posts/${post.id}/comments`).send({ text: 'Spam' })).body.id;
  },
  galleryPhoto: ({ deniz }) => createGalleryPhoto(deniz),
  meetProfile: async ({ deniz }) => (await createMeetProfile(deniz)).id,
  message: async ({ deniz, conversationId }) => (await postMessage(deniz, conversationId)).body.id,
  member: async ({ deniz }) => deniz.id,
};

async function createTarget(targetType) {
  const friends = await createFriends();
  const targetId = await TARGET_FACTORIES[targetType](friends);
  return {
    ...friends,
    postReport: (member) =>
      member.api.post('/reports').send({ targetType, targetId, reason: 'spam' }),
    removeTarget: () =>
      db.transaction((transaction) => communityTargets[targetType].remove(transaction, targetId)),
  };
}

describe('community report targets', () => {
  it.each(Object.keys(TARGET_FACTORIES))(
    'records the author of a reported %s',
    async (targetType) => {
      const { anna, deniz, postReport } = await createTarget(targetType);

      await postReport(anna);

      expect(await db('reports')).toMatchObject([{ targetType, authorId: deniz.id }]);
    },
  );

  it.each(['post', 'comment', 'message'])(
    'refuses a report of a %s that the reporter cannot see',
    async (targetType) => {
      const { postReport } = await createTarget(targetType);

      expect((await postReport(await createMember())).status).toBe(404);
    },
  );

  it.each(['post', 'comment', 'galleryPhoto', 'meetProfile', 'message'])(
    'removes a %s, also when repeated',
    async (targetType) => {
      const { anna, postReport, removeTarget } = await createTarget(targetType);

      await removeTarget();
      await removeTarget();

      expect((await postReport(anna)).status).toBe(404);
    },
  );

  it('corrects the inbox when an unread message is removed', async () => {
    const { anna, removeTarget } = await createTarget('message');

    await removeTarget();

    expect(await listItems(anna, '/conversations')).toMatchObject([
      { unreadCount: 0, lastMessage: null },
    ]);
  });

  it('resets the name of a removed member profile', async () => {
    const { deniz, removeTarget } = await createTarget('member');

    await removeTarget();

    expect((await deniz.api.get('/me')).body.displayName).toBe('Turkuaz member');
  });
});
