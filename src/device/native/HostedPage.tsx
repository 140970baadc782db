import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HostedPageProps } from '../Device';

// The web view hands an address that is not on this list to another app, without asking `shouldLoad`.
const EVERY_ORIGIN = ['*'];

export function HostedPage({
  url,
  shouldLoad,
  onError,
}: HostedPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => shouldLoad(request.url)}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // With a 4xx the provider's own page says what to correct.
        if (nativeEvent.statusCode >= 500) {
          onError();
        }
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
