import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import type { StylePreset } from '../../domain/style/presets';
import { AppText, IconButton, Touchable } from '../Common';
import { ColorSample } from './ColorSample';

type SavedPresetRowProps = {
  preset: StylePreset;
  selected: boolean;
  onSelect(): void;
  onRename(): void;
  onDelete(): void;
};

export const SavedPresetRow = ({
  preset: { label, style },
  selected,
  onSelect,
  onRename,
  onDelete,
}: SavedPresetRowProps) => (
  <View style={styles.row}>
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onSelect}
      style={styles.main}
    >
      <ColorSample colors={style} style={styles.sample} />
      <View style={styles.text}>
        <AppText variant="labelSmall" numberOfLines={2}>
          {label}
        </AppText>
        {selected && (
          <AppText variant="caption" tone="primary">
            Selected
          </AppText>
        )}
      </View>
    </Touchable>
    <IconButton
      icon={Pencil}
      label={`Rename ${label}`}
      variant="plain"
      onPress={onRename}
    />
    <IconButton
      icon={Trash}
      label={`Delete ${label}`}
      variant="plain"
      onPress={onDelete}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  sample: { width: 68 },
  text: { flex: 1 },
});
