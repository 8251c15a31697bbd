import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { parseNewSavedNote } from '../../../domain/input/savedNote';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { getErrorMessage } from '../../../domain/result';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import {
  deleteSavedNote,
  saveNote,
} from '../../../redux/slices/savedNotesSlice';
import {
  AppText,
  BottomSheet,
  Button,
  Divider,
  IconButton,
  ListRow,
  showToast,
  TextField,
} from '../../Common';
import { DiscardDraftDialog } from '../DiscardDraftDialog';

type SavedNotesSheetProps = { initialText: string; onClose(): void };

export const SavedNotesSheet = ({
  initialText,
  onClose,
}: SavedNotesSheetProps) => {
  const dispatch = useAppDispatch();
  const savedNotes = useAppSelector(root => root.savedNotes);
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasChanges = text.trim() !== '' && text !== initialText;
  const note = parseNewSavedNote(text, savedNotes);

  const submitNote = () => {
    setIsSubmitted(!note.ok);
    if (!note.ok) return;
    dispatch(saveNote({ text: note.value }));
    setText('');
  };

  const deleteNote = (deletedText: string, index: number) => {
    dispatch(deleteSavedNote(deletedText));
    showToast({
      message: 'Note deleted',
      action: {
        label: 'Undo',
        onPress: () => dispatch(saveNote({ text: deletedText, index })),
      },
    });
  };

  return (
    <>
      <BottomSheet
        visible
        title="Saved notes"
        subtitle="Kept for every session"
        onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
        footer={
          <>
            <TextField
              label="New saved note"
              placeholder="Five minutes left"
              characterLimit={MAX_NOTE_LENGTH}
              returnKeyType="done"
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitNote}
              error={isSubmitted ? getErrorMessage(note) : null}
            />
            <Button label="Save note" onPress={submitNote} />
          </>
        }
      >
        {savedNotes.length === 0 ? (
          <AppText tone="textSecondary">
            Save the notes that you send often, and show each with one tap.
          </AppText>
        ) : (
          <View>
            {savedNotes.map((savedText, index) => (
              <View key={savedText}>
                <ListRow
                  variant="flat"
                  title={savedText}
                  trailing={
                    <IconButton
                      icon={Trash}
                      label={`Delete “${savedText}”`}
                      variant="plain"
                      onPress={() => deleteNote(savedText, index)}
                    />
                  }
                />
                <Divider />
              </View>
            ))}
          </View>
        )}
      </BottomSheet>
      <DiscardDraftDialog
        visible={isDiscarding}
        onDiscard={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
};
