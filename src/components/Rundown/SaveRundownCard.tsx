import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { fail } from '../../domain/result';
import { formatSummary } from '../../domain/rundown/labels';
import {
  findRundownByName,
  MAX_RUNDOWN_NAME_LENGTH,
  MAX_SAVED_RUNDOWN_COUNT,
  parseRundownName,
  type SavedRundown,
} from '../../domain/rundown/savedRundowns';
import { toDraft } from '../../domain/rundown/segments';
import { generateUuid } from '../../domain/session/identity';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { saveRundown } from '../../redux/slices/savedRundownsSlice';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  showToast,
  TextPrompt,
} from '../Common';

/** Saves the session's rundown on this device. A used name asks to replace. */
export const SaveRundownCard = () => {
  const dispatch = useAppDispatch();
  const { runtime } = useServices();
  const savedRundowns = useAppSelector(root => root.savedRundowns);
  const segments = useSessionState(state => state.rundown.segments);
  const sessionName = useSessionState(state => state.session.name);
  const [isNaming, setIsNaming] = useState(false);
  const [rundownToReplace, setRundownToReplace] = useState<SavedRundown | null>(
    null,
  );
  if (segments.length === 0) return null;

  const parseName = (text: string) => {
    const name = parseRundownName(text);
    const isFull = savedRundowns.length >= MAX_SAVED_RUNDOWN_COUNT;
    return name.ok && isFull && !findRundownByName(savedRundowns, name.value)
      ? fail(
          `This phone holds ${MAX_SAVED_RUNDOWN_COUNT} rundowns. Delete one first.`,
        )
      : name;
  };

  const storeRundown = (id: string, name: string) => {
    dispatch(saveRundown({ id, name, segments: segments.map(toDraft) }));
    setIsNaming(false);
    setRundownToReplace(null);
    showToast({ message: `Saved “${name}”` });
  };

  const submitName = (name: string) => {
    const existing = findRundownByName(savedRundowns, name);
    if (existing) setRundownToReplace(existing);
    else storeRundown(generateUuid(runtime.getRandomBytes), name);
  };

  return (
    <Card variant="feature">
      <View>
        <AppText variant="section" tone="onPrimaryContainer">
          This session’s rundown
        </AppText>
        <AppText tone="onPrimaryContainer">{formatSummary(segments)}</AppText>
      </View>
      <Button
        label="Save on this device"
        icon={BookmarkPlus}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <TextPrompt
          title="Save rundown"
          label="Name"
          confirmLabel="Save"
          initialText={sessionName}
          characterLimit={MAX_RUNDOWN_NAME_LENGTH}
          parse={parseName}
          onSubmit={submitName}
          onCancel={() => setIsNaming(false)}
        />
      )}
      {rundownToReplace && (
        <ConfirmDialog
          visible
          title={`Replace “${rundownToReplace.name}”?`}
          message={`A saved rundown has that name: ${formatSummary(rundownToReplace.segments)}.`}
          confirmLabel="Replace"
          onConfirm={() =>
            storeRundown(rundownToReplace.id, rundownToReplace.name)
          }
          onCancel={() => setRundownToReplace(null)}
        />
      )}
    </Card>
  );
};
