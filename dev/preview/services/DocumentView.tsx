import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { DocumentViewProps } from '../../../src/services/types';

const fetchHtml = async (url: string, signal: AbortSignal) => {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
  return response.text();
};

/** Fetches the page itself, since an iframe reports no load failure. */
export const DocumentView = ({
  url,
  style,
  onLoad,
  onError,
}: DocumentViewProps) => {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    fetchHtml(url, controller.signal).then(setHtml, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [url]);

  return (
    <View style={style}>
      {html !== null && (
        <iframe
          title="Document"
          sandbox=""
          srcDoc={`<base href="${url}">${html}`}
          onLoad={onLoad}
          style={{ flex: 1, border: 0 }}
        />
      )}
    </View>
  );
};
