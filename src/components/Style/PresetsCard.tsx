import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { generateUuid } from '../../domain/session/identity';
import type { StageStyle } from '../../domain/session/types';
import { haveSameColors } from '../../domain/style/colors';
import { isSameStyle } from '../../domain/style/draft';
import {
  BUILT_IN_PRESETS,
  MAX_PRESET_COUNT,
  MAX_PRESET_LABEL_LENGTH,
  parsePresetLabel,
  type StylePreset,
} from '../../domain/style/presets';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import {
  addPreset,
  deletePreset,
  renamePreset,
} from '../../redux/slices/presetsSlice';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  Divider,
  TextPrompt,
} from '../Common';
import { ColorSample } from './ColorSample';
import { ProChip } from './ProChip';
import { SavedPresetRow } from './SavedPresetRow';
import { TileGroup } from './TileGroup';

type OpenDialog =
  { type: 'add' } | { type: 'rename' | 'delete'; preset: StylePreset };

type PresetsCardProps = {
  style: StageStyle;
  hasPro: boolean;
  onChange(style: Partial<StageStyle>): void;
  onUpgrade(): void;
};

export const PresetsCard = ({
  style,
  hasPro,
  onChange,
  onUpgrade,
}: PresetsCardProps) => {
  const dispatch = useAppDispatch();
  const { runtime } = useServices();
  const presets = useAppSelector(root => root.presets);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  const isFull = presets.length >= MAX_PRESET_COUNT;
  const renamedPreset = dialog?.type === 'rename' ? dialog.preset : null;
  const otherPresets = presets.filter(({ id }) => id !== renamedPreset?.id);

  const submitLabel = (label: string) => {
    dispatch(
      renamedPreset
        ? renamePreset({ id: renamedPreset.id, label })
        : addPreset({ id: generateUuid(runtime.getRandomBytes), label, style }),
    );
    closeDialog();
  };

  return (
    <Card overline="Presets" headerRight={!hasPro && <ProChip />}>
      <TileGroup
        label="Built-in presets"
        tiles={BUILT_IN_PRESETS.map(({ label, colors }) => ({
          label,
          thumbnail: <ColorSample colors={colors} />,
          selected: haveSameColors(colors, style),
          onPress: () => onChange(colors),
        }))}
      />
      {presets.length > 0 && <Divider />}
      {presets.map(preset => (
        <SavedPresetRow
          key={preset.id}
          preset={preset}
          selected={isSameStyle(preset.style, style)}
          onSelect={() => onChange(preset.style)}
          onRename={() => setDialog({ type: 'rename', preset })}
          onDelete={() => setDialog({ type: 'delete', preset })}
        />
      ))}
      <Button
        label={hasPro ? 'Save as a preset' : 'Keep your own with Pro'}
        icon={BookmarkPlus}
        variant="tertiary"
        size="compact"
        disabled={isFull}
        onPress={hasPro ? () => setDialog({ type: 'add' }) : onUpgrade}
      />
      {isFull && (
        <AppText variant="caption" tone="textSecondary" align="center">
          {`You have ${MAX_PRESET_COUNT} presets. Delete one to save another.`}
        </AppText>
      )}
      {(dialog?.type === 'add' || renamedPreset) && (
        <TextPrompt
          title={renamedPreset ? 'Rename preset' : 'New preset'}
          label="Preset name"
          confirmLabel={renamedPreset ? 'Rename' : 'Save preset'}
          characterLimit={MAX_PRESET_LABEL_LENGTH}
          initialText={renamedPreset?.label ?? ''}
          parse={text => parsePresetLabel(text, otherPresets)}
          onSubmit={submitLabel}
          onCancel={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <ConfirmDialog
          visible
          destructive
          icon={Trash}
          title={`Delete “${dialog.preset.label}”?`}
          message="The stage keeps its current style."
          confirmLabel="Delete"
          onConfirm={() => {
            dispatch(deletePreset(dialog.preset.id));
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
};
