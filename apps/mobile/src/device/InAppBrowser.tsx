import { isWebAddress } from '@placard/domain';
import type { WebViewProps } from '@placard/shared';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

const EXTERNAL_URL_PATTERN = /^(tel|mailto|sms):/i;
const SUBFRAME_URL_PATTERN = /^(https?|about|blob|data):/i;

/** Release builds block cleartext traffic, and most sites listed as http also serve https. */
const upgradeToHttps = (url: string) => url.replace(/^http:/i, 'https:');

export function InAppBrowser({ url, onProgress, onError, onOpenExternalUrl }: WebViewProps) {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const hasSourceLoadedRef = useRef(false);
  const [sourceUrl, setSourceUrl] = useState(upgradeToHttps(url));
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  function openHttpUrl(httpUrl: string) {
    const httpsUrl = upgradeToHttps(httpUrl);
    if (httpsUrl !== sourceUrl) {
      hasSourceLoadedRef.current = false;
      setSourceUrl(httpsUrl);
    } else if (hasSourceLoadedRef.current) {
      // An unchanged `source` does not load again.
      onOpenExternalUrl(httpUrl);
    } else {
      // The site redirects https back to http.
      onError();
    }
  }

  function handleLoadRequest(request: { url: string; isTopFrame?: boolean }): boolean {
    if (request.isTopFrame === false) return SUBFRAME_URL_PATTERN.test(request.url);
    if (/^https:/i.test(request.url)) return true;
    if (isWebAddress(request.url)) openHttpUrl(request.url);
    else if (EXTERNAL_URL_PATTERN.test(request.url)) onOpenExternalUrl(request.url);
    return false;
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: sourceUrl }}
      // The library passes URLs outside this list to other apps, so the filter below must see all.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleLoadRequest}
      setSupportMultipleWindows={false}
      onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onLoad={() => {
        hasSourceLoadedRef.current = true;
      }}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
