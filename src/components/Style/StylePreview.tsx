import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';
import type { StyleDraft } from '../../domain/style/draft';
import {
  createStylePreview,
  type PreviewMode,
} from '../../domain/style/preview';
import { useSessionState } from '../../hooks/useSessionState';
import { SegmentedTabs } from '../Common';
import { StagePreview } from '../Stage/StagePreview';

const MODE_OPTIONS = [
  { value: 'live', label: 'Now', icon: Eye },
  { value: 'warning', label: 'Warning' },
  { value: 'overrun', label: 'Overrun' },
] as const;

type StylePreviewProps = {
  draft: StyleDraft;
  mode: PreviewMode;
  onChangeMode(mode: PreviewMode): void;
};

export const StylePreview = ({
  draft,
  mode,
  onChangeMode,
}: StylePreviewProps) => {
  const state = useSessionState(sessionState => sessionState);

  return (
    <View style={styles.preview}>
      <StagePreview {...createStylePreview(state, draft, mode)} />
      <SegmentedTabs
        label="Preview"
        options={MODE_OPTIONS}
        value={mode}
        onChange={onChangeMode}
      />
    </View>
  );
};

const styles = StyleSheet.create({ preview: { gap: 8 } });
