export const WebView = null;
