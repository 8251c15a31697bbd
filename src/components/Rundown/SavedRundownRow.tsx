import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fail } from '../../domain/result';
import { formatSummary } from '../../domain/rundown/labels';
import {
  findRundownByName,
  MAX_RUNDOWN_NAME_LENGTH,
  parseRundownName,
  type SavedRundown,
} from '../../domain/rundown/savedRundowns';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useIsNarrow } from '../../hooks/useScaledWidth';
import {
  deleteRundown,
  saveRundown,
} from '../../redux/slices/savedRundownsSlice';
import {
  BottomSheet,
  Button,
  IconButton,
  ListRow,
  showToast,
  TextPrompt,
} from '../Common';
import { ApplySegmentsDialog } from './ApplySegmentsDialog';

type SavedRundownRowProps = { rundown: SavedRundown; onApplied(): void };

export const SavedRundownRow = ({
  rundown,
  onApplied,
}: SavedRundownRowProps) => {
  const { id, name, segments } = rundown;
  const dispatch = useAppDispatch();
  const savedRundowns = useAppSelector(root => root.savedRundowns);
  const isNarrow = useIsNarrow();
  const [overlay, setOverlay] = useState<'use' | 'actions' | 'rename' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);

  const parseNewName = (text: string) => {
    const newName = parseRundownName(text);
    const existing =
      newName.ok && findRundownByName(savedRundowns, newName.value);
    return existing && existing.id !== id
      ? fail('Another saved rundown has that name.')
      : newName;
  };

  const deleteWithUndo = () => {
    dispatch(deleteRundown(id));
    showToast({
      message: `Deleted “${name}”`,
      action: { label: 'Undo', onPress: () => dispatch(saveRundown(rundown)) },
    });
  };

  return (
    <>
      <ListRow
        icon={isNarrow ? undefined : ListOrdered}
        title={name}
        subtitle={formatSummary(segments)}
        onPress={() => setOverlay('use')}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={`Options for ${name}`}
            variant="plain"
            onPress={() => setOverlay('actions')}
          />
        }
      />
      <BottomSheet
        visible={overlay === 'actions'}
        title={name}
        subtitle={formatSummary(segments)}
        onClose={closeOverlay}
      >
        <View style={styles.actions}>
          <Button
            label="Rename"
            icon={Pencil}
            variant="tertiary"
            onPress={() => setOverlay('rename')}
          />
          <Button
            label="Delete"
            icon={Trash}
            variant="destructiveSecondary"
            onPress={deleteWithUndo}
          />
        </View>
      </BottomSheet>
      {overlay === 'rename' && (
        <TextPrompt
          title="Rename rundown"
          label="Name"
          confirmLabel="Rename"
          initialText={name}
          characterLimit={MAX_RUNDOWN_NAME_LENGTH}
          parse={parseNewName}
          onSubmit={newName => {
            dispatch(saveRundown({ ...rundown, name: newName }));
            closeOverlay();
          }}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'use' && (
        <ApplySegmentsDialog
          title={`Use “${name}”?`}
          segments={segments}
          onApplied={() => {
            closeOverlay();
            onApplied();
          }}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ actions: { gap: 8 } });
