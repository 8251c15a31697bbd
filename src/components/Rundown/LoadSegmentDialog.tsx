import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { loadSegment } from '../../domain/changes/progressChanges';
import { formatPages } from '../../domain/rundown/labels';
import { formatDuration } from '../../domain/timer/format';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOnline } from '../../redux/session/selectors';
import { ConfirmDialog } from '../Common';
import { useRundown } from './useRundown';

type LoadSegmentDialogProps = { segmentId: string; onClose(): void };

/** Mount it to open it. It keeps its segment when another operator moves on. */
export const LoadSegmentDialog = ({
  segmentId,
  onClose,
}: LoadSegmentDialogProps) => {
  const { segments, progress } = useRundown();
  const isOnline = useAppSelector(selectIsOnline);
  const changeSession = useChangeSession();
  const [fromSegmentId] = useState(progress.currentSegmentId);
  const [openedSegment] = useState(() =>
    segments.find(({ id }) => id === segmentId),
  );

  const liveSegment = segments.find(({ id }) => id === segmentId);
  const segment = liveSegment ?? openedSegment;
  if (!segment) return null;

  const hasMoved = progress.currentSegmentId !== fromSegmentId;
  const isLoaded = hasMoved && progress.currentSegmentId === segmentId;
  const isOutdated = !liveSegment || (hasMoved && !isLoaded);
  const timerText =
    segment.durationMs === null
      ? 'Counts up'
      : `Counts down from ${formatDuration(segment.durationMs)}`;
  const describeLoad = () => {
    if (isOutdated) return 'Another operator has changed the show.';
    if (isLoaded) return 'Another operator has just loaded it.';
    return [timerText, formatPages(segment)].filter(Boolean).join(' · ');
  };

  const confirmLoad = (shouldStart: boolean) => {
    changeSession(loadSegment({ segmentId, fromSegmentId, shouldStart }));
    onClose();
  };

  return (
    <ConfirmDialog
      visible
      icon={SkipForward}
      title={`Load “${segment.title}”?`}
      message={describeLoad()}
      confirmLabel="Load and start"
      onConfirm={() => confirmLoad(true)}
      secondaryAction={{ label: 'Load', onPress: () => confirmLoad(false) }}
      confirmDisabled={!isOnline || isOutdated}
      onCancel={onClose}
    />
  );
};
