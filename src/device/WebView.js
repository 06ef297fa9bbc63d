import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';

// react-native-webview hands any other URL, such as a bank app's, to the system.
const ALLOWED_ORIGINS = ['https://*', 'about:*'];

/**
 * Shows a web page. Android's back button goes through its history first.
 * @param {{ url: string, onUrlChange: (url: string) => void, onLoadEnd: () => void, onError: () => void }} props
 */
export function WebView({ url, onUrlChange, onLoadEnd, onError }) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const isFocused = useIsFocused();

  useAndroidBackButton(() => webViewRef.current.goBack(), { isEnabled: canGoBack && isFocused });

  function handleNavigation(state) {
    setCanGoBack(state.canGoBack);
    onUrlChange(state.url);
  }

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      onNavigationStateChange={handleNavigation}
      onLoadEnd={onLoadEnd}
      onError={onError}
    />
  );
}
