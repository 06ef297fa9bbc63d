import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { APP_URL_PREFIX } from '../../src/constants/links';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createMockAdapters } from './mockAdapters';
import { buildPage, mockApi } from './mockApi';

/**
 * Renders the whole app at the deep link `path`, for a guest or for `user`.
 * `responses` are passed to `mockApi`, and `adapters` replace the mock device adapters.
 */
export async function renderApp({
  path = '/',
  user = null,
  responses,
  adapters: adapterOverrides,
} = {}) {
  const listRequests = mockApi({
    'GET /config': { senders: ['email', 'sms', 'push'] },
    'GET /me': user,
    'GET /favorites': { items: [] },
    'GET /me/badges': { notificationCount: 0, messageCount: 0 },
    'GET /listings': buildPage(),
    'GET /tips': buildPage(),
    'GET /home': { sights: [], events: [], tips: [] },
    'GET /ads/banners': { items: [] },
    ...responses,
  });
  const adapters = { ...createMockAdapters({ token: user && 'token' }), ...adapterOverrides };
  useSessionStore.setState({ user });
  Linking.getInitialURL.mockResolvedValue(`${APP_URL_PREFIX}${path.slice(1)}`);

  await renderAsync(<App adapters={adapters} apiUrl="http://api.test" />);
  await screen.findAllByRole('button');
  return { adapters, listRequests };
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export function setOffline() {
  act(() => onlineManager.setOnline(false));
}
