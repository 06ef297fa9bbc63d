import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { countUnreadMessages } from '../../src/models/conversationModel.js';
import { connectSocket, createClient, listNotifications, waitForEvent } from '../support/api.js';
import { fetchAllPages } from '../support/catalog.js';
import {
  createFriends,
  listItems,
  postLocationShare,
  postMessage,
  recordEvents,
} from '../support/community.js';
import { createFriendship } from '../support/communityFactories.js';
import { countQueries } from '../support/database.js';
import { createListing } from '../support/factories.js';
import { createEvent } from '../support/guideFactories.js';
import { createMember } from '../support/members.js';
import { startReleaseServer } from '../support/processes.js';

function markRead(member, { id, conversationId }) {
  return member.api.post(`/conversations/${conversationId}/read`).send({ messageId: id });
}

describe('messages', () => {
  it('delivers a message over the socket', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    const delivery = waitForEvent(await connectSocket(deniz), 'message:created');

    await postMessage(anna, conversationId, { text: 'Günaydın 🌞' }).expect(201);

    expect(await delivery).toMatchObject({ conversationId, text: 'Günaydın 🌞', isOwn: false });
  });

  it('stores, delivers and notifies once when the client retries', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    const listEvents = await recordEvents(deniz);

    await Promise.all(
      range(3).map(() =>
        postMessage(anna, conversationId, { clientKey: 'message-key' }).expect(201),
      ),
    );

    expect(await db('messages')).toHaveLength(1);
    expect((await listEvents()).filter(({ name }) => name === 'message:created')).toHaveLength(1);
    expect(await listNotifications(deniz)).toMatchObject([
      { title: 'Anna Keller', body: 'Merhaba' },
    ]);
  });

  it('has each message once and in order after a server restart', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    const firstServer = await startReleaseServer();
    const socket = await connectSocket(deniz, firstServer.url);
    const sender = { api: createClient(anna.token, firstServer.url) };
    await Promise.all([waitForEvent(socket, 'disconnect'), firstServer.stop()]);
    await startReleaseServer({ PORT: firstServer.port });

    await postMessage(sender, conversationId, { text: 'one' });
    await postMessage(sender, conversationId, { text: 'two' });
    await waitForEvent(socket.connect(), 'connect');
    const delivery = waitForEvent(socket, 'message:created');
    const missedMessages = await listItems(deniz, `/conversations/${conversationId}/messages`);
    await postMessage(sender, conversationId, { text: 'three' });

    expect([await delivery, ...missedMessages].map(({ text }) => text)).toEqual([
      'three',
      'two',
      'one',
    ]);
  });

  it('pages through the history, newest first', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    for (const text of ['a', 'b', 'c']) {
      await postMessage(anna, conversationId, { text });
    }

    const messages = await fetchAllPages(deniz.api, `/conversations/${conversationId}/messages`, {
      limit: 2,
    });

    expect(messages.map(({ text }) => text)).toEqual(['c', 'b', 'a']);
  });

  it.each([
    [{ text: '  ' }, 400],
    [{ text: undefined }, 400],
    [{ kind: 'location' }, 400],
    [{ kind: 'listing' }, 400],
    [{ kind: 'listing', targetId: '999999' }, 404],
  ])('answers %o with %i', async (fields, expectedStatus) => {
    const { anna, conversationId } = await createFriends();

    expect((await postMessage(anna, conversationId, fields)).status).toBe(expectedStatus);
  });

  it('shares a listing as a card', async () => {
    const { anna, conversationId } = await createFriends();
    const listing = await createListing();

    const response = await postMessage(anna, conversationId, {
      kind: 'listing',
      targetId: listing.id,
    });

    expect(response.body).toMatchObject({
      kind: 'listing',
      targetId: listing.id,
      text: listing.name,
    });
  });

  it('shares an event as a card', async () => {
    const { anna, conversationId } = await createFriends();
    const event = await createEvent();

    const response = await postMessage(anna, conversationId, { kind: 'event', targetId: event.id });

    expect(response.body).toMatchObject({ kind: 'event', targetId: event.id, text: event.title });
  });

  it('refuses a message to a former friend', async () => {
    const { anna, deniz, conversationId } = await createFriends();

    await deniz.api.delete(`/members/${anna.id}/friendship`);

    expect((await postMessage(anna, conversationId)).body.error.code).toBe('conversationClosed');
  });

  it('reopens the thread when the members become friends again', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    await deniz.api.delete(`/members/${anna.id}/friendship`);

    await deniz.api.put(`/members/${anna.id}/friendship`);
    await anna.api.put(`/members/${deniz.id}/friendship`);

    expect((await postMessage(anna, conversationId)).status).toBe(201);
  });
});

describe('inbox', () => {
  it('counts every one of simultaneous messages as unread for its recipient', async () => {
    const { anna, deniz, conversationId } = await createFriends();

    await Promise.all(
      [anna, deniz, anna, deniz, anna].map((sender) =>
        postMessage(sender, conversationId).expect(201),
      ),
    );

    expect([
      await countUnreadMessages(db, anna.id),
      await countUnreadMessages(db, deniz.id),
    ]).toEqual([2, 3]);
  });

  it('keeps the messages after the read position unread', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    const { body: firstMessage } = await postMessage(anna, conversationId);
    await postMessage(anna, conversationId, { text: 'Still there?' });

    await markRead(deniz, firstMessage).expect(204);

    expect(await listItems(deniz, '/conversations')).toMatchObject([
      { unreadCount: 1, lastMessage: { text: 'Still there?', isOwn: false } },
    ]);
  });

  it('shows the sender the furthest read position', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    const { body: firstMessage } = await postMessage(anna, conversationId);
    const { body: secondMessage } = await postMessage(anna, conversationId);

    await markRead(deniz, secondMessage);
    await markRead(deniz, firstMessage);

    expect((await anna.api.get(`/conversations/${conversationId}`)).body.peerReadMessageId).toBe(
      secondMessage.id,
    );
  });

  it('pages from the most recently active thread', async () => {
    const { anna, deniz, conversationId } = await createFriends();
    const newerConversationId = await createFriendship(anna, await createMember());
    await postMessage(deniz, conversationId);

    const conversations = await fetchAllPages(anna.api, '/conversations', { limit: 1 });

    expect(conversations.map(({ id }) => id)).toEqual([conversationId, newerConversationId]);
  });

  it('takes the same number of queries for 1 thread as for 20', async () => {
    const member = await createMember();
    for (const friend of await Promise.all(range(20).map(() => createMember()))) {
      await postMessage(friend, await createFriendship(member, friend));
    }
    const countPageQueries = (limit) =>
      countQueries(async () =>
        expect(await listItems(member, `/conversations?limit=${limit}`)).toHaveLength(limit),
      );

    expect(await countPageQueries(20)).toBe(await countPageQueries(1));
  });
});

describe('a member outside a thread', () => {
  it.each(['', '/messages', '/location-shares'])(
    'cannot read /conversations/ID%s',
    async (suffix) => {
      const { anna, conversationId } = await createFriends();
      await postLocationShare(anna, conversationId);
      const outsider = await createMember();

      expect((await outsider.api.get(`/conversations/${conversationId}${suffix}`)).status).toBe(
        404,
      );
    },
  );

  it.each(Object.entries({ postMessage, postLocationShare }))(
    'is refused in %s',
    async (_name, sendRequest) => {
      const { conversationId } = await createFriends();

      expect((await sendRequest(await createMember(), conversationId)).status).toBe(404);
    },
  );

  it('receives neither its messages nor its location over the socket', async () => {
    const { anna, conversationId } = await createFriends();
    const listEvents = await recordEvents(await createMember());

    await postMessage(anna, conversationId).expect(201);
    await postLocationShare(anna, conversationId).expect(201);

    expect(await listEvents()).toEqual([]);
  });
});
