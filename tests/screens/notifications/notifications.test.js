import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { buildAccount, buildListing } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

const NOTIFICATION = {
  id: '5',
  topic: 'favorites',
  type: 'favoriteUpdated',
  title: 'Lodos was updated',
  body: 'Details have changed.',
  link: '/listings/10',
  isRead: false,
  createdAt: '2026-05-01T10:00:00.000Z',
};
const responses = {
  'GET /notifications': buildPage([NOTIFICATION]),
  'GET /listings/10': buildListing(),
  'PUT /me/push-token': null,
};

describe('notifications', () => {
  it('opens the subject of a notification in the inbox', async () => {
    await renderApp({ path: '/notifications', user: buildAccount(), responses });

    await pressButton(/Lodos was updated/);

    expect(await screen.findByText('Meze and fish.')).toBeOnTheScreen();
  });

  it('opens the subject of a tapped system notification', async () => {
    const { adapters } = await renderApp({ user: buildAccount(), responses });
    const [openLink] = adapters.notifications.onOpen.mock.lastCall;

    act(() => openLink(NOTIFICATION.link));

    expect(await screen.findByText('Meze and fish.')).toBeOnTheScreen();
  });

  it('closes an open sheet when a system notification is tapped', async () => {
    const { adapters } = await renderApp({ user: buildAccount(), responses });
    await pressButton(/^Change city/);
    const [openLink] = adapters.notifications.onOpen.mock.lastCall;

    await act(async () => openLink(NOTIFICATION.link));

    expect(await screen.findByText('Meze and fish.')).toBeOnTheScreen();
  });

  it('deletes a notification from its long-press menu', async () => {
    const { listRequests } = await renderApp({
      path: '/notifications',
      user: buildAccount(),
      responses,
    });
    fireEvent(await screen.findByRole('button', { name: /Lodos was updated/ }), 'longPress');

    await pressButton('Delete');

    expect(listRequests('DELETE /notifications/5')).toHaveLength(1);
  });

  it('registers the push token of a member', async () => {
    const pushService = { register: async () => 'device-1', onMessage: jest.fn() };

    const { listRequests } = await renderApp({
      user: buildAccount(),
      responses,
      adapters: { pushService },
    });

    await waitFor(() =>
      expect(listRequests('PUT /me/push-token')).toMatchObject([
        { body: { pushToken: 'device-1' } },
      ]),
    );
  });

  it('fetches the unread count again after the socket reconnects', async () => {
    const getBadges = jest
      .fn()
      .mockReturnValueOnce({ notificationCount: 1 })
      .mockReturnValue({ notificationCount: 3 });
    await renderApp({
      user: buildAccount(),
      responses: { 'GET /me/badges': getBadges },
    });
    await screen.findByLabelText('Notifications, 1');
    const listeners = Object.fromEntries(io.mock.results[0].value.on.mock.calls);

    listeners.disconnect();
    await act(listeners.connect);

    expect(await screen.findByLabelText('Notifications, 3')).toBeOnTheScreen();
  });
});
