import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { io } from 'socket.io-client';
import {
  buildConversation,
  buildLocationShare,
  buildMessage,
} from '../../support/communityFactories';
import { buildAccount, buildListing } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 40.99, longitude: 29.03 } }),
}));

const SEND_ROUTE = 'POST /conversations/60/messages';
const POSITION_ROUTE = 'PUT /location-shares/70/position';
const STOP_ROUTE = 'DELETE /location-shares/70';

const getRealTime = Date.now;

function advanceClock(seconds) {
  const offsetMs = Date.now() - getRealTime() + seconds * 1000;
  Date.now = () => getRealTime() + offsetMs;
}

afterEach(() => {
  Date.now = getRealTime;
});

function renderChat({ path = '/chats/60', conversation, messages = [], responses } = {}) {
  return renderApp({
    path,
    user: buildAccount(),
    responses: {
      'GET /conversations': buildPage([buildConversation(conversation)]),
      'GET /conversations/60': buildConversation(conversation),
      'GET /conversations/60/messages': buildPage(messages),
      ...responses,
    },
  });
}

function emitSocketEvent(eventName, payload) {
  const [dispatchEvent] = io.mock.results.at(-1).value.onAny.mock.lastCall;
  return act(async () => dispatchEvent(eventName, payload));
}

async function startSharing(responses) {
  const { adapters, listRequests } = await renderChat({
    responses: {
      'POST /conversations/60/location-shares': buildLocationShare(),
      [POSITION_ROUTE]: '',
      [STOP_ROUTE]: '',
      ...responses,
    },
  });
  await pressButton('Share my location');
  await pressButton('For 15 minutes');
  await screen.findByRole('button', { name: 'Stop sharing location' });
  const { backgroundLocation } = adapters;

  function reportPositionAfter(seconds) {
    advanceClock(seconds);
    return act(() => backgroundLocation.start.mock.lastCall[0].onPosition({ lat: 41, lng: 29 }));
  }

  return { backgroundLocation, listRequests, reportPositionAfter };
}

describe('chat', () => {
  it('opens a thread from the inbox and marks it as read', async () => {
    const { listRequests } = await renderChat({ path: '/chats', messages: [buildMessage()] });

    await pressButton(/Deniz Aksoy/);

    await waitFor(() =>
      expect(listRequests('POST /conversations/60/read')).toMatchObject([
        { body: { messageId: '70' } },
      ]),
    );
  });

  it('shows repeated and reordered events once, in order', async () => {
    await renderChat({ messages: [buildMessage({ text: 'Number 70' })] });
    await screen.findByText('Number 70');

    for (const id of ['72', '71', '72']) {
      await emitSocketEvent('message:created', buildMessage({ id, text: `Number ${id}` }));
    }

    await waitFor(() =>
      expect(screen.getAllByText(/^Number/).map(({ props }) => props.children)).toEqual([
        'Number 72',
        'Number 71',
        'Number 70',
      ]),
    );
  });

  it('loads earlier messages', async () => {
    const getPage = ({ params }) =>
      params.cursor
        ? buildPage([buildMessage({ id: '69', text: 'Earlier' })])
        : buildPage([buildMessage()], 'next');
    await renderChat({ responses: { 'GET /conversations/60/messages': getPage } });

    await pressButton('Earlier messages');

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
  });

  it('marks a message as sending until the server answers', async () => {
    let respond;
    const deferResponse = ({ body }) =>
      new Promise((resolve) => (respond = () => resolve(buildMessage({ ...body, isOwn: true }))));
    await renderChat({ responses: { [SEND_ROUTE]: deferResponse } });

    await typeText('Message', 'On my way');
    await pressButton('Send');
    await screen.findByLabelText('Sending');
    await act(async () => respond());

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('retries a failed message with the same client key', async () => {
    const { listRequests } = await renderChat();
    await typeText('Message', 'On my way');
    await pressButton('Send');

    await pressButton('Retry');

    await waitFor(() => expect(listRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = listRequests(SEND_ROUTE);
    expect(secondRequest.body).toEqual({
      kind: 'text',
      text: 'On my way',
      clientKey: expect.stringContaining(firstRequest.body.clientKey),
    });
  });

  it('replaces the composer in a closed thread', async () => {
    await renderChat({ conversation: { isClosed: true } });

    expect(await screen.findByText(/once you are friends/)).toBeOnTheScreen();
  });

  it('offers no live location in an enquiry', async () => {
    await renderChat({
      conversation: { kind: 'listing', subject: { id: '10', title: 'Lodos Meyhanesi' } },
    });
    await screen.findByText('About this place');

    expect(screen.queryByLabelText('Share my location')).not.toBeOnTheScreen();
  });

  it('sends a listing from its menu', async () => {
    const { listRequests } = await renderChat({
      path: '/listings/10',
      responses: { 'GET /listings/10': buildListing() },
    });

    for (const label of ['More options', 'Send in a chat', /Deniz Aksoy/]) {
      await pressButton(label);
    }

    await waitFor(() =>
      expect(listRequests(SEND_ROUTE)).toMatchObject([
        { body: { kind: 'listing', targetId: '10' } },
      ]),
    );
  });
});

describe('live location', () => {
  it('explains a denied permission and opens the settings', async () => {
    const { adapters } = await renderChat();
    requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

    for (const label of ['Share my location', 'For 1 hour', 'Open settings']) {
      await pressButton(label);
    }

    expect(adapters.openSettings).toHaveBeenCalled();
  });

  it('sends at most one position every 30 s', async () => {
    const { listRequests, reportPositionAfter } = await startSharing();

    for (const seconds of [1, 30, 10, 10, 11]) {
      await reportPositionAfter(seconds);
    }

    expect(listRequests(POSITION_ROUTE)).toHaveLength(2);
  });

  it('stops the device at the deadline', async () => {
    const { backgroundLocation, listRequests, reportPositionAfter } = await startSharing();

    await reportPositionAfter(15 * 60);

    expect(listRequests(POSITION_ROUTE)).toEqual([]);
    expect(backgroundLocation.stop).toHaveBeenCalled();
  });

  it('stops the device when the server refuses a position of an ended share', async () => {
    const { backgroundLocation, reportPositionAfter } = await startSharing({
      [POSITION_ROUTE]: buildRefusal(409, 'Ended'),
    });

    await reportPositionAfter(31);

    expect(backgroundLocation.stop).toHaveBeenCalled();
  });

  it('stops the device when the server announces the end', async () => {
    const { backgroundLocation } = await startSharing();

    await emitSocketEvent('location:ended', { id: '70', conversationId: '60' });

    expect(backgroundLocation.stop).toHaveBeenCalled();
  });

  it('stops at once while offline and tells the server later', async () => {
    const { backgroundLocation, listRequests } = await startSharing();
    setOffline();

    await pressButton('Stop sharing location');
    expect(backgroundLocation.stop).toHaveBeenCalled();
    expect(listRequests(STOP_ROUTE)).toEqual([]);
    await act(async () => onlineManager.setOnline(true));

    await waitFor(() => expect(listRequests(STOP_ROUTE)).toHaveLength(1));
  });

  it('ends the friend’s map on time without an event', async () => {
    await renderChat({
      path: '/chats/60/locations/70',
      responses: {
        'GET /conversations/60/location-shares': { items: [buildLocationShare({ isOwn: false })] },
      },
    });
    await screen.findByText(/Updated just now/);

    advanceClock(15 * 60);

    expect(await screen.findByText('Sharing ended')).toBeOnTheScreen();
  });
});
