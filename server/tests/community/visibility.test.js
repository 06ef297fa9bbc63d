import { omit } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { updateUser } from '../../src/models/userModel.js';
import { blockMember, createMemberPair, listItems, sendEnquiry } from '../support/community.js';
import {
  createFriendship,
  createGalleryPhoto,
  createMatch,
  createMeetProfile,
  createPost,
} from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';

/** Each function makes `author` appear in a list of `viewer`, and returns the list's path. */
const LISTS = {
  search: async () => '/members?q=deniz',
  async suggestions(_viewer, author) {
    await createPost(author);
    return '/me/suggestions';
  },
  async friends(viewer, author) {
    await createFriendship(viewer, author);
    return '/me/relationships?relation=friends';
  },
  async requests(viewer, author) {
    await author.api.put(`/members/${viewer.id}/friendship`);
    return '/me/relationships?relation=requests';
  },
  async followers(viewer, author) {
    await author.api.put(`/members/${viewer.id}/follow`);
    return '/me/relationships?relation=followers';
  },
  async following(viewer, author) {
    await viewer.api.put(`/members/${author.id}/follow`);
    return '/me/relationships?relation=following';
  },
  async feed(viewer, author) {
    await createFriendship(viewer, author);
    await createPost(author);
    return '/posts';
  },
  async profilePosts(_viewer, author) {
    await createPost(author);
    return `/members/${author.id}/posts`;
  },
  async comments(_viewer, author) {
    const path = `/posts/${(await createPost(await createUser())).id}/comments`;
    await author.api.post(path).send({ text: 'Lovely' });
    return path;
  },
  async gallery(_viewer, author) {
    await createGalleryPhoto(author);
    return '/gallery';
  },
  async tips(_viewer, author) {
    await author.api.post('/tips').send({ text: 'Come before sunset.' });
    return '/tips';
  },
  async meetCards(viewer, author) {
    await createMeetProfile(viewer);
    await createMeetProfile(author);
    return '/meet/cards';
  },
  async matches(viewer, author) {
    await createMatch(await createMeetProfile(viewer), await createMeetProfile(author));
    return '/meet/matches';
  },
  async inbox(viewer, author) {
    await sendEnquiry(author, viewer);
    return '/conversations';
  },
  async notifications(viewer, author) {
    await author.api.put(`/members/${viewer.id}/follow`);
    return '/notifications';
  },
};

/** Each function returns the path of a resource of `author` that `viewer` can read. */
const RESOURCES = {
  profile: async (_viewer, author) => `/members/${author.id}`,
  post: async (_viewer, author) => `/posts/${(await createPost(author)).id}`,
  photo: async (_viewer, author) => `/gallery/${await createGalleryPhoto(author)}`,
  thread: async (viewer, author) =>
    `/conversations/${await createFriendship(viewer, author)}/messages`,
};

describe.each([
  {
    cause: 'a block made by the viewer',
    hideAuthor: (viewer, author) => blockMember(viewer, author),
  },
  {
    cause: 'a block made by the author',
    hideAuthor: (viewer, author) => blockMember(author, viewer),
  },
  {
    cause: 'a suspension of the author',
    hideAuthor: (_viewer, author) => updateUser(db, author.id, { suspendedAt: new Date() }),
    unaffectedNames: ['tips', 'inbox', 'notifications', 'thread'],
  },
])('$cause', ({ hideAuthor, unaffectedNames = [] }) => {
  it.each(Object.entries(omit(LISTS, unaffectedNames)))(
    'empties the list %s',
    async (_name, prepareList) => {
      const { anna, deniz } = await createMemberPair();
      const path = await prepareList(anna, deniz);
      expect(await listItems(anna, path)).toHaveLength(1);

      await hideAuthor(anna, deniz);

      expect(await listItems(anna, path)).toEqual([]);
    },
  );

  it.each(Object.entries(omit(RESOURCES, unaffectedNames)))(
    'hides the %s',
    async (_name, prepareResource) => {
      const { anna, deniz } = await createMemberPair();
      const path = await prepareResource(anna, deniz);
      await anna.api.get(path).expect(200);

      await hideAuthor(anna, deniz);

      expect((await anna.api.get(path)).status).toBe(404);
    },
  );
});
