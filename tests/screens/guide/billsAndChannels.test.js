import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { createVideoPlayer } from 'expo-video';
import { BackHandler, Linking } from 'react-native';
import { WebView } from '../../../src/device/WebView';
import { closeRadio } from '../../../src/services/radioService';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { buildAccount } from '../../support/factories';
import { buildChannel, buildReminder } from '../../support/guideFactories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('react-native-webview', () => {
  const React = require('react');
  const NativeWebView = 'NativeWebView';
  return {
    WebView({ ref, ...props }) {
      React.useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
      return <NativeWebView {...props} />;
    },
  };
});

const mockGoBack = jest.fn();

const PROVIDER = {
  id: '1',
  city: 'istanbul',
  utility: 'gas',
  name: 'Mavi Gaz',
  serviceArea: 'Whole province',
  linkType: 'payment',
  url: 'https://pay.gas.example',
};

function renderBills({ path = '/bills', adapters, provider = PROVIDER } = {}) {
  return renderApp({
    path,
    adapters,
    user: buildAccount(),
    responses: {
      'GET /bills/providers': buildPage([provider]),
      'GET /bills/reminders': { items: [buildReminder()] },
      'PUT /bills/reminders/60': null,
    },
  });
}

async function openProviderPage() {
  await renderBills({ adapters: { WebView } });
  await pressButton(/Payment page/);
  return screen.UNSAFE_getByType('NativeWebView');
}

describe('bills', () => {
  it('says when a row opens e-Devlet', async () => {
    await renderBills({ provider: { ...PROVIDER, linkType: 'eDevlet' } });

    expect(await screen.findByText(/Opens e-Devlet/)).toBeOnTheScreen();
  });

  it('copies the subscriber number without spaces', async () => {
    await renderBills();

    await pressButton('Copy subscriber number');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('20418');
  });

  it('schedules notifications for the reminders', async () => {
    const { adapters } = await renderBills();

    await waitFor(() =>
      expect(adapters.notifications.replaceSchedule).toHaveBeenCalledWith(
        expect.arrayContaining([
          expect.objectContaining({ title: 'Mavi Gaz · Gas', body: 'Due in 3 days' }),
        ]),
      ),
    );
  });

  it('opens the provider from a reminder', async () => {
    await renderBills();

    await pressButton('Copy number and pay');

    expect(await screen.findByRole('heading', { name: 'pay.gas.example' })).toBeOnTheScreen();
  });

  it('schedules the reminders of a member who signs in', async () => {
    const { adapters } = await renderApp({
      responses: { 'GET /bills/reminders': { items: [buildReminder()] } },
    });

    await act(async () => useSessionStore.setState({ user: buildAccount() }));

    await waitFor(() => expect(adapters.notifications.replaceSchedule).toHaveBeenCalled());
  });

  it('refuses due day 29', async () => {
    await renderBills({ path: '/bills/reminder' });

    await typeText('Due day of the month', '29');
    await pressButton('Save');

    expect(await screen.findByText('Enter a day from 1 to 28.')).toBeOnTheScreen();
  });

  it('explains a denied notification permission after saving', async () => {
    const { adapters } = await renderBills();
    adapters.notifications.requestPermission.mockResolvedValue(false);

    await pressButton('More options');
    await pressButton('Edit');
    await pressButton('Save');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('in-app browser', () => {
  it('shows the host that the page has moved to', async () => {
    const webView = await openProviderPage();

    fireEvent(webView, 'navigationStateChange', {
      url: 'https://bank.example/3ds',
      canGoBack: false,
    });

    expect(screen.getByRole('heading', { name: 'bank.example' })).toBeOnTheScreen();
  });

  it('goes back in the page’s history on the hardware back button', async () => {
    const webView = await openProviderPage();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    fireEvent(webView, 'navigationStateChange', { url: PROVIDER.url, canGoBack: true });
    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(mockGoBack).toHaveBeenCalled();
  });

  it('hands the page to the system browser', async () => {
    await openProviderPage();

    await pressButton('Open in browser');

    expect(Linking.openURL).toHaveBeenCalledWith(PROVIDER.url);
  });

  it('explains a page that fails to load', async () => {
    fireEvent(await openProviderPage(), 'error');

    expect(screen.getByText('The page didn’t load')).toBeOnTheScreen();
  });

  it('opens no page from a deep link', async () => {
    await renderApp({ path: '/web-page?page=https://a.example&url=https://a.example' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('channels', () => {
  afterEach(() => act(closeRadio));

  async function openChannel(fields) {
    const channel = buildChannel(fields);
    const app = await renderApp({
      path: '/channels',
      responses: { 'GET /channels': buildPage([channel]), 'GET /channels/50': channel },
    });
    await pressButton(/Radyo Mavi/);
    return app;
  }

  it('controls the radio from another screen', async () => {
    const { adapters } = await openChannel();
    const stopStream = adapters.radio.playStream.mock.results[0].value;
    await pressButton('Back');
    expect(stopStream).not.toHaveBeenCalled();

    await pressButton('Pause');

    expect(stopStream).toHaveBeenCalled();
  });

  it('opens the official page of a channel with no stream', async () => {
    await openChannel({ streamUrl: null });

    expect(await screen.findByRole('heading', { name: 'channel.example' })).toBeOnTheScreen();
  });

  it('offers the official page when a TV stream fails', async () => {
    await openChannel({ kind: 'tv' });
    await screen.findByText('Other channels');
    const [[, handleStatus]] = createVideoPlayer.mock.results.at(-1).value.addListener.mock.calls;

    act(() => handleStatus({ status: 'error' }));

    expect(screen.getByText('This stream isn’t available')).toBeOnTheScreen();
    expect(screen.getByText('Open the official page')).toBeOnTheScreen();
  });
});
