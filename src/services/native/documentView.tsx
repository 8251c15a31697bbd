import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from '../types';

/** A web view that loads pages of `serverUrl` only, without scripts. */
export const createDocumentView = (serverUrl: string) => {
  const DocumentView = ({ url, style, onLoad, onError }: DocumentViewProps) => (
    <WebView
      source={{ uri: url }}
      containerStyle={style}
      javaScriptEnabled={false}
      // The library opens other origins in the system browser, but it matches
      // originWhitelist as a prefix, so the callback makes the exact check.
      originWhitelist={[serverUrl]}
      onShouldStartLoadWithRequest={request =>
        request.url.startsWith(`${serverUrl}/`)
      }
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
    />
  );
  return DocumentView;
};
