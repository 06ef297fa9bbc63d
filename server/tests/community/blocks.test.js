import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/api.js';
import {
  createFriends,
  createMemberPair,
  listItems,
  postMessage,
  recordEvents,
} from '../support/community.js';
import {
  createFriendship,
  createGalleryPhoto,
  createMatch,
  createMeetProfile,
  createPost,
} from '../support/communityFactories.js';
import { createListing, createUser } from '../support/factories.js';

function blockMember(blocker, blocked) {
  return blocker.api.put(`/members/${blocked.id}/block`).expect(204);
}

async function createEnquiry(customer, owner) {
  const listing = await createListing({ ownerId: owner.id });
  const { body } = await customer.api
    .post('/conversations')
    .send({ kind: 'listing', subjectId: listing.id });
  await postMessage(customer, body.id).expect(201);
  return body.id;
}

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
    await createEnquiry(author, viewer);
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
  ['the viewer', (viewer, author) => blockMember(viewer, author)],
  ['the author', (viewer, author) => blockMember(author, viewer)],
])('a block made by %s', (_title, createBlock) => {
  it.each(Object.entries(LISTS))('empties the list %s', async (_name, prepareList) => {
    const { anna, deniz } = await createMemberPair();
    const path = await prepareList(anna, deniz);
    expect(await listItems(anna, path)).toHaveLength(1);

    await createBlock(anna, deniz);

    expect(await listItems(anna, path)).toEqual([]);
  });

  it.each(Object.entries(RESOURCES))('hides the %s', async (_name, prepareResource) => {
    const { anna, deniz } = await createMemberPair();
    const path = await prepareResource(anna, deniz);
    await anna.api.get(path).expect(200);

    await createBlock(anna, deniz);

    expect((await anna.api.get(path)).status).toBe(404);
  });
});

describe('a blocked member', () => {
  it('cannot like a post that is already on screen', async () => {
    const { anna, deniz } = await createFriends();
    const post = await createPost(anna);
    await blockMember(anna, deniz);
    const listEvents = await recordEvents(anna);

    await deniz.api.put(`/posts/${post.id}/like`).expect(404);

    expect((await anna.api.get(`/posts/${post.id}`)).body.likeCount).toBe(0);
    expect(await listNotifications(anna)).toEqual([]);
    expect(await listEvents()).toEqual([]);
  });

  it('cannot comment', async () => {
    const { anna, deniz } = await createFriends();
    const post = await createPost(anna);
    await blockMember(anna, deniz);

    expect(
      (await deniz.api.post(`/posts/${post.id}/comments`).send({ text: 'Hello' })).status,
    ).toBe(404);
  });

  it.each(['friendship', 'follow'])('cannot start a %s', async (action) => {
    const { anna, deniz } = await createMemberPair();
    await blockMember(anna, deniz);

    expect((await deniz.api.put(`/members/${anna.id}/${action}`)).status).toBe(404);
  });

  it('cannot reach the blocker’s socket through an enquiry', async () => {
    const { anna, deniz } = await createMemberPair();
    const conversationId = await createEnquiry(deniz, anna);
    await blockMember(anna, deniz);
    const listEvents = await recordEvents(anna);

    await postMessage(deniz, conversationId).expect(404);

    expect(await listEvents()).toEqual([]);
  });

  it('can neither list nor delete the block', async () => {
    const { anna, deniz } = await createMemberPair();
    await blockMember(anna, deniz);
    const [block] = await listItems(anna, '/blocks');

    expect(await listItems(deniz, '/blocks')).toEqual([]);
    expect((await deniz.api.delete(`/blocks/${block.id}`)).status).toBe(404);
  });

  it('is visible but no longer a friend after the block is deleted', async () => {
    const { anna, deniz } = await createFriends();
    await blockMember(anna, deniz);
    const [block] = await listItems(anna, '/blocks');

    await anna.api.delete(`/blocks/${block.id}`).expect(204);

    expect((await anna.api.get(`/members/${deniz.id}`)).body.friendship).toBe('none');
  });
});
