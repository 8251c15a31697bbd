import { parseNote } from '../../../domain/input/text';
import { AppText } from '../../Common';

type NoteStatusLineProps = { draft: string; shownNote: string | undefined };

/** Always one line high, so that the controls below it stay still. */
export const NoteStatusLine = ({ draft, shownNote }: NoteStatusLineProps) => {
  const note = parseNote(draft);

  if (!note.ok && draft.trim() !== '') {
    return (
      <AppText role="alert" variant="caption" tone="error" numberOfLines={1}>
        {note.message}
      </AppText>
    );
  }

  const describeStage = () => {
    if (shownNote === undefined) return 'No note is showing.';
    return note.ok && note.value === shownNote
      ? 'This note is showing.'
      : `Showing: “${shownNote.replace(/\s+/g, ' ')}”`;
  };

  return (
    <AppText
      variant="caption"
      tone={shownNote === undefined ? 'textSecondary' : 'primary'}
      numberOfLines={1}
    >
      {describeStage()}
    </AppText>
  );
};
