import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAccount } from '../support/factories';
import { changeAppState, openDeepLink, pressAndroidBackButton } from '../support/phoneEvents';
import { pressButton, renderApp } from '../support/renderApp';

async function openCreateMenu() {
  await renderApp({ user: buildAccount() });
  await pressButton('Create');
}

describe('a deep link into the running app', () => {
  it('opens its screen', async () => {
    await renderApp();

    await openDeepLink('/about');

    expect(await screen.findByRole('heading', { name: 'About Turkuaz' })).toBeOnTheScreen();
  });

  it('closes an open sheet', async () => {
    await openCreateMenu();

    await openDeepLink('/about');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

describe('an unknown deep link', () => {
  it('opens Home', async () => {
    await renderApp({ path: '/no-such-screen' });

    expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  it('refetches the data on screen', async () => {
    const { listRequests } = await renderApp();
    await changeAppState('background');

    await changeAppState('active');

    await waitFor(() => expect(listRequests('GET /home')).toHaveLength(2));
  });

  it('reads the network state again', async () => {
    await renderApp();

    await changeAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('closes an open sheet', async () => {
      await openCreateMenu();

      await pressAndroidBackButton();

      expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    });

    it('leads from a deep link to Home', async () => {
      await renderApp({ path: '/about' });

      await pressAndroidBackButton();

      expect(await screen.findByRole('button', { name: 'Create' })).toBeOnTheScreen();
    });
  });
}
