import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { flashStage } from '../../../domain/changes/noteChanges';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useAppSelector } from '../../../hooks/useRedux';
import { Button, IconButton } from '../../Common';
import { SavedNotesSheet } from './SavedNotesSheet';

const MAX_LABEL_LENGTH = 24;

const abbreviateNote = (text: string) => {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
};

type QuickNotesProps = {
  draft: string;
  shownNote: string | undefined;
  disabled: boolean;
  onShow(text: string): void;
};

/** Flash and the saved notes: what the operator can send with one tap. */
export const QuickNotes = ({
  draft,
  shownNote,
  disabled,
  onShow,
}: QuickNotesProps) => {
  const changeSession = useChangeSession();
  const savedNotes = useAppSelector(root => root.savedNotes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.row}>
      <Button
        label="Flash"
        icon={Zap}
        variant="tertiary"
        size="compact"
        disabled={disabled}
        onPress={() => changeSession(flashStage())}
        style={styles.button}
      />
      {savedNotes.map(text => (
        <Button
          key={text}
          label={abbreviateNote(text)}
          aria-label={`Show “${text}”`}
          variant={text === shownNote ? 'secondary' : 'tertiary'}
          size="compact"
          disabled={disabled}
          onPress={() => onShow(text)}
          style={styles.button}
        />
      ))}
      <IconButton
        icon={BookmarkPlus}
        label="Saved notes"
        variant="tertiary"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <SavedNotesSheet
          initialText={savedNotes.includes(draft.trim()) ? '' : draft}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 10 },
});
