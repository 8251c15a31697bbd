import { parseNote } from '../../../domain/input/text';
import { useSessionState } from '../../../hooks/useSessionState';
import { AppText } from '../../Common';

type NoteStatusLineProps = { draft: string; shownNote: string | undefined };

/** Always one line high, so that the controls below it stay still. */
export const NoteStatusLine = ({ draft, shownNote }: NoteStatusLineProps) => {
  const isBlank = useSessionState(state => state.display.blank);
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
    const quotation = `“${shownNote.replace(/\s+/g, ' ')}”`;
    if (isBlank) return `Behind Blank: ${quotation}`;
    return note.ok && note.value === shownNote
      ? 'This note is showing.'
      : `Showing: ${quotation}`;
  };

  return (
    <AppText
      variant="caption"
      tone={shownNote === undefined || isBlank ? 'textSecondary' : 'primary'}
      numberOfLines={1}
    >
      {describeStage()}
    </AppText>
  );
};
