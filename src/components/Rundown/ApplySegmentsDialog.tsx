import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {
  appendSegments,
  replaceSegments,
} from '../../domain/changes/rundownChanges';
import { MAX_SEGMENT_COUNT } from '../../domain/limits';
import { formatCount } from '../../domain/rundown/labels';
import type { SegmentDraft } from '../../domain/rundown/types';
import type { SessionChange } from '../../domain/session/types';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import { ConfirmDialog } from '../Common';

type ApplySegmentsDialogProps = {
  title: string;
  segments: SegmentDraft[];
  /** A sentence that comes before the dialog's own. */
  warning?: string;
  onApplied(): void;
  onCancel(): void;
};

/** Puts `segments` in the session: after those it has, or in their place. */
export const ApplySegmentsDialog = ({
  title,
  segments,
  warning,
  onApplied,
  onCancel,
}: ApplySegmentsDialogProps) => {
  const existingCount = useSessionState(state => state.rundown.segments.length);
  const isOnline = useAppSelector(selectIsOnline);
  const changeSession = useChangeSession();

  const createAction = (label: string, change: SessionChange) => ({
    label,
    onPress: () => {
      if (changeSession(change)) onApplied();
    },
  });
  const replace = createAction(
    'Replace the rundown',
    replaceSegments(segments),
  );
  const append = createAction(
    existingCount === 0
      ? `Add ${formatCount(segments.length, 'segment')}`
      : 'Add to the end',
    appendSegments(segments),
  );
  const canAppend = existingCount + segments.length <= MAX_SEGMENT_COUNT;
  const primary = canAppend ? append : replace;
  const sentences = [
    warning,
    existingCount > 0 &&
      `This session has ${formatCount(existingCount, 'segment')} already.`,
    !canAppend && `Together they would be more than ${MAX_SEGMENT_COUNT}.`,
    existingCount > 0 && 'Replacing also clears the report.',
  ];

  return (
    <ConfirmDialog
      visible
      icon={ListOrdered}
      title={title}
      message={sentences.filter(Boolean).join(' ') || undefined}
      destructive={!canAppend}
      confirmLabel={primary.label}
      onConfirm={primary.onPress}
      secondaryAction={canAppend && existingCount > 0 ? replace : undefined}
      confirmDisabled={!isOnline}
      onCancel={onCancel}
    />
  );
};
