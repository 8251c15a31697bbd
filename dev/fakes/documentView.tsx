import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { Text, View } from 'react-native';
import type { DocumentViewProps } from '../../src/services/types';
import { createEmitter } from './emitter';

type DocumentMode = 'loads' | 'fails' | 'hangs';

/** The view shows its `url` as text. `setMode` also affects a mounted view. */
export const createFakeDocumentView = () => {
  const modeChanges = createEmitter();
  let mode: DocumentMode = 'loads';

  const useMode = () => useSyncExternalStore(modeChanges.subscribe, () => mode);

  const DocumentView = ({ url, style, onLoad, onError }: DocumentViewProps) => {
    const currentMode = useMode();
    const reportResult = useEffectEvent(() => {
      if (currentMode === 'loads') onLoad();
      if (currentMode === 'fails') onError();
    });
    useEffect(() => reportResult(), [url, currentMode]);

    return (
      <View testID="fake-document-view" style={style}>
        <Text>{url}</Text>
      </View>
    );
  };

  const setMode = (nextMode: DocumentMode) => {
    mode = nextMode;
    modeChanges.emit();
  };
  return Object.assign(DocumentView, { setMode });
};
