import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SignInViewProps } from '../device/types';

// Some identity providers refuse a user agent that identifies a web view.
const BROWSER_USER_AGENT = Platform.select({
  ios: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1',
  android:
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
});

// The library logs a URL outside `originWhitelist`, or opens it in another app.
const ALL_ORIGINS = ['*'];

export const SignInView = ({
  url,
  onNavigate,
  onLoadEnd,
  onLoadError,
}: SignInViewProps) => (
  <WebView
    source={{ uri: url }}
    userAgent={BROWSER_USER_AGENT}
    originWhitelist={ALL_ORIGINS}
    setSupportMultipleWindows={false}
    allowsBackForwardNavigationGestures
    onShouldStartLoadWithRequest={request =>
      // Android omits `isTopFrame` from most of these events.
      request.isTopFrame === false || onNavigate(request.url)
    }
    // Android loads the page anyway when the handler above takes over 250 ms.
    onNavigationStateChange={navigation => onNavigate(navigation.url)}
    onLoadEnd={() => onLoadEnd()}
    // `onError` and `onHttpError` fire for the main frame only.
    onError={event => {
      // Suppresses the library's untranslated error view.
      event.preventDefault();
      onLoadError(event.nativeEvent.url);
    }}
    onHttpError={({ nativeEvent }) => {
      // A 4xx page stays visible: it may be a challenge that the player can pass.
      if (nativeEvent.statusCode >= 500) {
        onLoadError(nativeEvent.url);
      }
    }}
    onContentProcessDidTerminate={() => onLoadError(url)}
    onRenderProcessGone={() => onLoadError(url)}
  />
);
