import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  appendSegments,
  editSegment,
} from '../../domain/changes/rundownChanges';
import { MAX_SEGMENT_COUNT, MAX_TITLE_LENGTH } from '../../domain/limits';
import type { Segment } from '../../domain/session/types';
import { formatDuration } from '../../domain/timer/format';
import { useChangeSession } from '../../hooks/useChangeSession';
import { BottomSheet, Button, showToast, TextField } from '../Common';
import { DiscardDraftDialog } from '../Controller/DiscardDraftDialog';
import { useRundown } from './useRundown';
import { useSegmentForm } from './useSegmentForm';

type SegmentEditorSheetProps = {
  /** Null adds a segment. */
  segment: Segment | null;
  onClose(): void;
};

export const SegmentEditorSheet = ({
  segment,
  onClose,
}: SegmentEditorSheetProps) => {
  const { segments, current } = useRundown();
  const changeSession = useChangeSession();
  const { durationMs, hasChanges, getFieldProps, submitForm } =
    useSegmentForm(segment);
  const durationInput = useRef<TextInput>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const saveSegment = () => {
    const draft = submitForm();
    if (!draft) return;
    // If another operator has deleted the segment, the edit adds it again.
    if (segment && segments.some(({ id }) => id === segment.id)) {
      if (changeSession(editSegment(segment.id, draft))) onClose();
    } else if (segments.length >= MAX_SEGMENT_COUNT) {
      const message = `A rundown holds ${MAX_SEGMENT_COUNT} segments. Delete one first.`;
      showToast({ tone: 'error', message });
    } else if (changeSession(appendSegments([draft]))) {
      showToast({ message: `Added as segment ${segments.length + 1}` });
      onClose();
    }
  };

  return (
    <>
      <BottomSheet
        visible
        title={segment ? 'Edit segment' : 'New segment'}
        subtitle={
          segment && segment.id === current?.id
            ? 'Reload it to change the timer'
            : undefined
        }
        onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
        footer={
          <Button
            label={segment ? 'Save' : 'Add segment'}
            onPress={saveSegment}
          />
        }
      >
        <TextField
          {...getFieldProps('title')}
          label="Title"
          placeholder="A talk, a song, a break"
          characterLimit={MAX_TITLE_LENGTH}
          autoFocus={!segment}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => durationInput.current?.focus()}
        />
        <TextField
          {...getFieldProps('duration')}
          ref={durationInput}
          label="Duration (optional)"
          placeholder="12, 12:30 or 1h30"
          hint={
            durationMs === null
              ? 'In minutes. With none, the timer counts up.'
              : `Counts down from ${formatDuration(durationMs)}.`
          }
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveSegment}
        />
        <View style={styles.row}>
          <TextField
            {...getFieldProps('firstPage')}
            label="First page"
            placeholder="Optional"
            keyboardType="number-pad"
            style={styles.half}
          />
          <TextField
            {...getFieldProps('pageTotal')}
            label="Page total"
            placeholder="Optional"
            keyboardType="number-pad"
            style={styles.half}
          />
        </View>
      </BottomSheet>
      <DiscardDraftDialog
        visible={isDiscarding}
        onDiscard={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  half: { flex: 1 },
});
