import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WebView } from '../../src/device/WebView';
import { pressAndroidBackButton } from '../support/phoneEvents';

const mockGoBack = jest.fn();

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MockWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return createElement('NativeWebView', props);
  }
  return { WebView: MockWebView };
});

function openPage({ canGoBack = false } = {}) {
  const onUrlChange = jest.fn();
  render(<WebView url="https://bills.test" onUrlChange={onUrlChange} />);
  fireEvent(screen.root, 'navigationStateChange', { url: 'https://bills.test/pay', canGoBack });
  return { onUrlChange };
}

describe('WebView', () => {
  it('reports the address of each page', () => {
    expect(openPage().onUrlChange).toHaveBeenCalledWith('https://bills.test/pay');
  });

  it('loads only HTTPS pages itself', () => {
    openPage();

    expect(screen.root.props.originWhitelist).toEqual(['https://*', 'about:*']);
  });
});

if (Platform.OS === 'android') {
  describe('WebView and the back button', () => {
    it('goes to the previous page', async () => {
      openPage({ canGoBack: true });

      await pressAndroidBackButton();

      expect(mockGoBack).toHaveBeenCalledTimes(1);
    });

    it('leaves the press to the navigator on the first page', async () => {
      openPage({ canGoBack: false });

      await pressAndroidBackButton();

      expect(mockGoBack).not.toHaveBeenCalled();
    });
  });
}
