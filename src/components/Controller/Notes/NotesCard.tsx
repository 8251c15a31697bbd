import { Keyboard, StyleSheet, View } from 'react-native';
import { showNote } from '../../../domain/changes/noteChanges';
import { parseNote } from '../../../domain/input/text';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { useShownNote } from '../../../hooks/useShownNote';
import { selectIsOnline } from '../../../redux/session/selectors';
import { setNoteDraft } from '../../../redux/slices/sessionSlice';
import { Card, TextField, useBlurOnKeyboardHide } from '../../Common';
import { NoteReceipt } from '../../Devices/NoteReceipt';
import { RowButton } from '../RowButton';
import { AutoHideButton } from './AutoHideButton';
import { HideButton } from './HideButton';
import { NoteStatusLine } from './NoteStatusLine';
import { QuickNotes } from './QuickNotes';

/** What one line of the field holds on the narrowest phone. */
const SINGLE_LINE_PATTERN = /^.{0,20}$/;
const MAX_LINE_COUNT = 3;

export const NotesCard = () => {
  const dispatch = useAppDispatch();
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const shownNote = useShownNote();
  const draft = useAppSelector(root => root.session.noteDraft);
  const note = parseNote(draft);
  const inputRef = useBlurOnKeyboardHide();

  const showText = (text: string) => {
    // Also blurs the field, which gives a pedal's keys back to the page.
    Keyboard.dismiss();
    changeSession(showNote(text));
  };

  return (
    <Card overline="Notes" headerRight={<NoteReceipt />}>
      <TextField
        ref={inputRef}
        label="Note"
        hideLabel
        placeholder="Type a note"
        multiline
        numberOfLines={SINGLE_LINE_PATTERN.test(draft) ? 1 : MAX_LINE_COUNT}
        characterLimit={MAX_NOTE_LENGTH}
        value={draft}
        onChangeText={text => dispatch(setNoteDraft(text))}
      />
      <View style={styles.row}>
        <AutoHideButton disabled={!isOnline} />
        <RowButton
          label="Show"
          variant="secondary"
          disabled={!isOnline || !note.ok}
          onPress={() => {
            if (note.ok) showText(note.value);
          }}
        />
        <HideButton disabled={!isOnline || shownNote === undefined} />
      </View>
      <NoteStatusLine draft={draft} shownNote={shownNote} />
      <QuickNotes
        draft={draft}
        shownNote={shownNote}
        disabled={!isOnline}
        onShow={showText}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
