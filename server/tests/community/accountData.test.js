import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { countUnreadMessages } from '../../src/models/conversationModel.js';
import { deleteUserData, exportUserData } from '../../src/services/accountData/communityData.js';
import { createFriends, listItems, postMessage } from '../support/community.js';
import {
  createGalleryPhoto,
  createMeetProfile,
  createPost,
} from '../support/communityFactories.js';
import { createPhoto, createUser } from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';

function deleteUser({ id }) {
  return db.transaction(async (transaction) => {
    await deleteUserData(transaction, id);
    await transaction('users').where({ id }).delete();
  });
}

describe('community data of an account', () => {
  it('exports only the member’s own messages', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    await postMessage(anna, conversationId, { text: 'From Anna' });
    await postMessage(deniz, conversationId, { text: 'From Deniz' });

    expect((await exportUserData(db, anna.id)).messages).toMatchObject([{ text: 'From Anna' }]);
  });

  it('exports the member’s friends, posts, reactions and photos', async () => {
    const { anna, deniz } = await createFriends();
    const post = await createPost(anna);
    await anna.api.put(`/posts/${post.id}/like`);
    await anna.api.post(`/posts/${post.id}/comments`).send({ text: 'Lovely' });
    await createGalleryPhoto(anna);

    expect(await exportUserData(db, anna.id)).toMatchObject({
      relationships: [{ displayName: deniz.displayName, friendship: 'accepted' }],
      posts: [{ text: 'Sunset in Moda' }],
      likedPostIds: [post.id],
      comments: [{ postId: post.id, text: 'Lovely' }],
      galleryPhotos: [{ caption: 'Galata at dusk' }],
    });
  });

  it('deletes the files of posts, gallery photos and the Meet profile', async () => {
    const user = await createUser();
    await createPost(user, { mediaIds: [(await createPhoto(user)).id] });
    await createGalleryPhoto(user);
    await createMeetProfile(user);

    await deleteUser(user);

    await expect.poll(listStoredFiles).toEqual([]);
  });

  it('leaves no unread message in the other inbox', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    await postMessage(anna, conversationId);

    await deleteUser(anna);

    expect(await listItems(deniz, '/conversations')).toEqual([]);
    expect(await countUnreadMessages(db, deniz.id)).toBe(0);
  });

  it('corrects the counters of other members’ posts', async () => {
    const { anna, deniz } = await createFriends();
    const post = await createPost(deniz);
    await anna.api.put(`/posts/${post.id}/like`).expect(204);
    await anna.api.post(`/posts/${post.id}/comments`).send({ text: 'Lovely' }).expect(201);

    await deleteUser(anna);

    expect(await listItems(deniz, '/posts')).toMatchObject([{ likeCount: 0, commentCount: 0 }]);
  });
});
