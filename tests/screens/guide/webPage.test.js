import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { WebView } from '../../../src/device/WebView';
import { buildProvider } from '../../support/guideFactories';
import { buildPage } from '../../support/mockApi';
import { pressAndroidBackButton } from '../../support/phoneEvents';
import { pressButton, renderApp } from '../../support/renderApp';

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
const PROVIDER = buildProvider();

async function openProviderPage() {
  await renderApp({
    path: '/bills',
    adapters: { WebView },
    responses: { 'GET /bills/providers': buildPage([PROVIDER]) },
  });
  await pressButton(/Payment page/);
  return screen.UNSAFE_getByType('NativeWebView');
}

describe('in-app browser', () => {
  it('shows the host that the page has moved to', async () => {
    const webView = await openProviderPage();

    fireEvent(webView, 'navigationStateChange', {
      url: 'https://bank.example/3ds',
      canGoBack: false,
    });

    expect(screen.getByRole('heading', { name: 'bank.example' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('goes back in the page’s history on the back button', async () => {
      const webView = await openProviderPage();
      fireEvent(webView, 'navigationStateChange', { url: PROVIDER.url, canGoBack: true });

      await pressAndroidBackButton();

      expect(mockGoBack).toHaveBeenCalled();
    });
  }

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
