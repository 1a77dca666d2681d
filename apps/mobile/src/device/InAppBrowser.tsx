import { isWebAddress } from '@placard/domain';
import type { WebViewProps } from '@placard/shared';
import { WebView } from 'react-native-webview';

export function InAppBrowser({ url, onProgress, onError }: WebViewProps) {
  return (
    <WebView
      // Release builds block cleartext traffic, and most sites listed as http also serve https.
      source={{ uri: url.replace(/^http:/i, 'https:') }}
      // The library passes URLs outside this list to other apps, so the filter below must see all.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isWebAddress(request.url)}
      setSupportMultipleWindows={false}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
