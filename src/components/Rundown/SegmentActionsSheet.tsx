import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import {
  captureSegment,
  deleteSegment,
  duplicateSegment,
  moveSegment,
  restoreSegment,
} from '../../domain/changes/rundownChanges';
import { MAX_SEGMENT_COUNT } from '../../domain/limits';
import { findSegmentIndex } from '../../domain/rundown/segments';
import type { Segment } from '../../domain/session/types';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOnline } from '../../redux/session/selectors';
import { AppText, BottomSheet, Button, showToast } from '../Common';
import { useRundown } from './useRundown';

type SegmentActionsSheetProps = {
  segmentId: string;
  onLoad(): void;
  onEdit(segment: Segment): void;
  onClose(): void;
};

export const SegmentActionsSheet = ({
  segmentId,
  onLoad,
  onEdit,
  onClose,
}: SegmentActionsSheetProps) => {
  const { rundown, progress, segments } = useRundown();
  const isOnline = useAppSelector(selectIsOnline);
  const changeSession = useChangeSession();
  const index = findSegmentIndex(segments, segmentId);
  const segment = segments[index];
  if (!segment) return null;

  const deleteWithUndo = () => {
    const deleted = captureSegment({ rundown, progress }, segmentId);
    onClose();
    if (!deleted || !changeSession(deleteSegment(segmentId))) return;
    showToast({
      message: `Deleted “${segment.title}”`,
      action: {
        label: 'Undo',
        onPress: () => changeSession(restoreSegment(deleted)),
      },
    });
  };

  const halfButton = {
    variant: 'tertiary',
    disabled: !isOnline,
    style: styles.half,
  } as const;

  return (
    <BottomSheet
      visible
      title={`Segment ${index + 1} of ${segments.length}`}
      onClose={onClose}
    >
      <AppText variant="label" tone="textSecondary" style={styles.title}>
        {segment.title}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Load this segment"
          icon={SkipForward}
          disabled={!isOnline}
          onPress={onLoad}
        />
        <View style={styles.row}>
          <Button
            {...halfButton}
            label="Edit"
            icon={Pencil}
            onPress={() => onEdit(segment)}
          />
          <Button
            {...halfButton}
            label="Duplicate"
            icon={Copy}
            disabled={!isOnline || segments.length >= MAX_SEGMENT_COUNT}
            onPress={() => {
              changeSession(duplicateSegment(segmentId));
              onClose();
            }}
          />
        </View>
        <View style={styles.row}>
          <Button
            {...halfButton}
            label="Move up"
            icon={ArrowUp}
            disabled={!isOnline || index === 0}
            onPress={() => changeSession(moveSegment(segmentId, index - 1))}
          />
          <Button
            {...halfButton}
            label="Move down"
            icon={ArrowDown}
            disabled={!isOnline || index === segments.length - 1}
            onPress={() => changeSession(moveSegment(segmentId, index + 1))}
          />
        </View>
        <Button
          label="Delete"
          icon={Trash}
          variant="destructiveSecondary"
          disabled={!isOnline}
          onPress={deleteWithUndo}
        />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: -4 },
  actions: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  half: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 6 },
});
