/** Many sites refuse to load in a frame. The screen's "Open in browser" button still works. */
export function WebView({ url, onLoadEnd }) {
  return (
    <iframe
      title={url}
      src={url}
      sandbox="allow-forms allow-popups allow-same-origin allow-scripts"
      style={{ flex: 1, border: 0, background: 'white' }}
      onLoad={onLoadEnd}
    />
  );
}
