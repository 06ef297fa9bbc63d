import { screen, waitFor } from '@testing-library/react-native';
import { NOTIFICATION_TOPICS } from '../../../src/constants/notificationTopics';
import { buildAccount } from '../../support/factories';
import { createMockAdapters } from '../../support/mockAdapters';
import { changeAppState } from '../../support/phoneEvents';
import { pressButton, renderApp } from '../../support/renderApp';

const SETTINGS = {
  availableChannels: ['email', 'push'],
  topics: Object.fromEntries(
    Object.keys(NOTIFICATION_TOPICS).map((topic) => [
      topic,
      { sms: false, email: true, push: true },
    ]),
  ),
};

function renderSettings({ adapters, responses } = {}) {
  return renderApp({
    path: '/notifications/settings',
    user: buildAccount(),
    adapters,
    responses: {
      'GET /notifications/settings': SETTINGS,
      'PUT /me/push-token': null,
      ...responses,
    },
  });
}

/** Returns adapters whose permission is `permission.isGranted` at the time of each call. */
function createPermissionAdapters(permission) {
  const readPermission = async () => permission.isGranted;
  return {
    notifications: {
      ...createMockAdapters({}).notifications,
      hasPermission: readPermission,
      requestPermission: readPermission,
    },
    pushService: { register: async () => 'device-1', onMessage: jest.fn() },
  };
}

describe('notification settings', () => {
  it('says for each topic that SMS needs a phone number', async () => {
    await renderSettings();

    expect(await screen.findAllByText('Needs a phone number')).toHaveLength(5);
  });

  it('leads to adding the missing phone number', async () => {
    await renderSettings();

    await pressButton(/Add a phone number/);

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('omits a channel for which the server has no sender', async () => {
    await renderSettings({ responses: { 'GET /config': { senders: ['email'] } } });

    await screen.findByLabelText('Favorites: E-mail');

    await waitFor(() => expect(screen.queryByText(/SMS|Push/)).toBeNull());
  });

  it('offers the system settings if the permission is denied', async () => {
    const { adapters } = await renderSettings({
      adapters: createPermissionAdapters({ isGranted: false }),
    });

    await pressButton(/Push is off on this phone/);

    expect(adapters.openSettings).toHaveBeenCalled();
  });

  it('registers for pushes on returning from the system settings with the permission', async () => {
    const permission = { isGranted: false };
    const { listRequests } = await renderSettings({
      adapters: createPermissionAdapters(permission),
    });
    await screen.findByText('Push is off on this phone');

    await changeAppState('background');
    permission.isGranted = true;
    await changeAppState('active');

    await waitFor(() => expect(listRequests('PUT /me/push-token')).toHaveLength(1));
  });
});
