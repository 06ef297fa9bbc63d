import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { emitSocketEvent, renderChat } from '../../support/chat';
import { buildLocationShare } from '../../support/communityFactories';
import { buildRefusal } from '../../support/mockApi';
import { pressButton, setOffline } from '../../support/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 40.99, longitude: 29.03 } }),
}));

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
