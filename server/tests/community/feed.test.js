import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import { createFriends, createMemberPair, listItems } from '../support/community.js';
import { createFriendship, createPost } from '../support/communityFactories.js';
import { countQueries } from '../support/database.js';
import { createPhoto, createUser } from '../support/factories.js';
import { downloadFile } from '../support/media.js';
import { createMember } from '../support/members.js';

async function getPost(member, post) {
  return (await member.api.get(`/posts/${post.id}`).expect(200)).body;
}

async function createCommentedPost() {
  const { anna, deniz } = await createMemberPair();
  const post = await createPost(anna);
  const { body: comment } = await deniz.api
    .post(`/posts/${post.id}/comments`)
    .send({ text: 'Lovely' })
    .expect(201);
  return { postAuthor: anna, commentAuthor: deniz, post, comment };
}

describe('feed', () => {
  it('pages through own and friends’ posts, newest first', async () => {
    const { anna, deniz } = await createFriends();
    for (const [index, author] of [anna, deniz, deniz, await createUser(), anna, deniz].entries()) {
      await createPost(author, { text: String(index), audience: 'friends' });
    }

    const posts = await fetchAllPages(anna.api, '/posts', { limit: 2 });

    expect(posts.map(({ text }) => text)).toEqual(['5', '4', '2', '1', '0']);
  });

  it('shows a follower only the public posts', async () => {
    const { anna, deniz } = await createMemberPair();
    const publicPost = await createPost(deniz);
    await createPost(deniz, { audience: 'friends' });

    await anna.api.put(`/members/${deniz.id}/follow`);

    expect(await listItems(anna, '/posts')).toMatchObject([{ id: publicPost.id }]);
    expect(await listItems(anna, `/members/${deniz.id}/posts`)).toMatchObject([
      { id: publicPost.id },
    ]);
  });

  it('drops the posts of an unfollowed member', async () => {
    const { anna, deniz } = await createMemberPair();
    await createPost(deniz);
    await anna.api.put(`/members/${deniz.id}/follow`);

    await anna.api.delete(`/members/${deniz.id}/follow`);

    expect(await listItems(anna, '/posts')).toEqual([]);
  });

  it.each(['', '/comments'])(
    'hides /posts/ID%s of a friends-only post from a member who only sent a request',
    async (suffix) => {
      const { anna, deniz } = await createMemberPair();
      const post = await createPost(deniz, { audience: 'friends' });

      await anna.api.put(`/members/${deniz.id}/friendship`);

      expect((await anna.api.get(`/posts/${post.id}${suffix}`)).status).toBe(404);
    },
  );

  it('takes the same number of queries for 1 post as for 20', async () => {
    const member = await createMember();
    for (const author of await Promise.all(range(20).map(() => createUser()))) {
      await createFriendship(member, author);
      await createPost(author, { mediaIds: [(await createPhoto(author)).id] });
    }
    const countPageQueries = (limit) =>
      countQueries(async () =>
        expect(await listItems(member, `/posts?limit=${limit}`)).toHaveLength(limit),
      );

    expect(await countPageQueries(20)).toBe(await countPageQueries(1));
  });
});

describe('posting', () => {
  it('defaults to the friends audience', async () => {
    const member = await createMember();

    expect((await member.api.post('/posts').send({ text: 'Hello' })).body.audience).toBe('friends');
  });

  it.each([
    [0, 422],
    [10, 201],
    [11, 400],
  ])('answers no text and %i photos with %i', async (photoCount, expectedStatus) => {
    const member = await createMember();
    const photos = await Promise.all(range(photoCount).map(() => createPhoto(member)));

    const response = await member.api
      .post('/posts')
      .send({ text: ' ', mediaIds: photos.map(({ id }) => id) });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses another member’s upload', async () => {
    const { anna, deniz } = await createMemberPair();

    const response = await anna.api
      .post('/posts')
      .send({ mediaIds: [(await createPhoto(deniz)).id] });

    expect(response.body.error.code).toBe('uploadNotFound');
  });

  it('stores one post for a repeated client key', async () => {
    const member = await createMember();

    await Promise.all(
      range(3).map(() =>
        member.api.post('/posts').send({ text: 'Hello', clientKey: 'post-key-1' }).expect(201),
      ),
    );

    expect(await listItems(member, '/posts')).toHaveLength(1);
  });

  it('deletes the files with the post', async () => {
    const member = await createMember();
    const { body: post } = await member.api
      .post('/posts')
      .send({ mediaIds: [(await createPhoto(member)).id] });

    await member.api.delete(`/posts/${post.id}`).expect(204);

    await expect.poll(async () => (await downloadFile(post.media[0].url)).status).toBe(404);
  });

  it('refuses to delete a friend’s post', async () => {
    const { anna, deniz } = await createFriends();

    expect((await anna.api.delete(`/posts/${(await createPost(deniz)).id}`)).status).toBe(404);
  });
});

describe('likes', () => {
  it('counts each member once among simultaneous likes', async () => {
    const members = await Promise.all(range(4).map(() => createMember()));
    const post = await createPost(members[0]);

    await Promise.all(
      [...members, ...members].map((member) =>
        member.api.put(`/posts/${post.id}/like`).expect(204),
      ),
    );

    expect(await getPost(members[0], post)).toMatchObject({ likeCount: 4, isLiked: true });
  });

  it('removes a like once', async () => {
    const member = await createMember();
    const post = await createPost(member);

    for (const method of ['put', 'delete', 'delete']) {
      await member.api[method](`/posts/${post.id}/like`).expect(204);
    }

    expect(await getPost(member, post)).toMatchObject({ likeCount: 0, isLiked: false });
  });
});

describe('comments', () => {
  it('notifies the post’s author', async () => {
    const { postAuthor, post } = await createCommentedPost();

    expect(await listNotifications(postAuthor)).toMatchObject([
      { body: 'Lovely', link: `/posts/${post.id}` },
    ]);
  });

  it('stores one comment for a repeated client key', async () => {
    const member = await createMember();
    const post = await createPost(member);
    const comment = { text: 'Lovely', clientKey: 'comment-key-1' };

    await Promise.all(
      range(2).map(() => member.api.post(`/posts/${post.id}/comments`).send(comment).expect(201)),
    );

    expect((await getPost(member, post)).commentCount).toBe(1);
  });

  it.each(['postAuthor', 'commentAuthor'])('lets the %s delete a comment', async (role) => {
    const { post, comment, [role]: member } = await createCommentedPost();

    await member.api.delete(`/comments/${comment.id}`).expect(204);

    expect((await getPost(member, post)).commentCount).toBe(0);
  });

  it('deletes the notification that quotes a deleted comment', async () => {
    const { postAuthor, commentAuthor, comment } = await createCommentedPost();

    await commentAuthor.api.delete(`/comments/${comment.id}`);

    expect(await listNotifications(postAuthor)).toEqual([]);
  });

  it('keeps a comment that another member tries to delete', async () => {
    const { post, comment } = await createCommentedPost();
    const otherMember = await createMember();

    await otherMember.api.delete(`/comments/${comment.id}`).expect(404);

    expect((await getPost(otherMember, post)).commentCount).toBe(1);
  });
});
