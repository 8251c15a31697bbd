import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import type { Segment } from '../../domain/session/types';
import { formatDuration } from '../../domain/timer/format';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from '../Common';
import {
  describeSegment,
  SegmentSummary,
  useSummaryHeight,
  type SegmentStatus,
} from './SegmentSummary';

// Fields and not a Segment: a received state has new objects for all rows.
type SegmentRowProps = Segment & {
  index: number;
  status: SegmentStatus;
  actualMs: number | null;
  isMovable: boolean;
  /** The number of rows by which a drag displaces this one. */
  shift?: number;
  /** The `placeholder` leaves a gap where its `lifted` copy will drop. */
  dragRole?: 'placeholder' | 'lifted';
  onOpen(id: string): void;
  onMove(id: string, toIndex: number): void;
  onGrab(id: string): void;
};

const ROW_PADDING = 7;
const ROW_GAP = 8;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** The distance between rows. All rows have one height, so none is measured. */
export const useRowPitch = () => useSummaryHeight() + 2 * ROW_PADDING + ROW_GAP;

export const SegmentRow = memo(function SegmentRow({
  id,
  isMovable,
  shift = 0,
  dragRole,
  onOpen,
  onMove,
  onGrab,
  ...summary
}: SegmentRowProps) {
  const { index, title, durationMs, status } = summary;
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const pitch = useRowPitch();
  const durationText = durationMs === null ? '' : formatDuration(durationMs);

  return (
    <View
      style={[
        styles.row,
        status === 'now' && styles.now,
        dragRole && styles[dragRole],
        { height: pitch - ROW_GAP, transform: [{ translateY: shift * pitch }] },
      ]}
    >
      <Touchable
        aria-label={`${index + 1}. ${title}`}
        aria-valuetext={`${durationText} ${describeSegment(summary)}`.trim()}
        accessibilityActions={isMovable ? MOVE_ACTIONS : undefined}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(id, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        onPress={() => onOpen(id)}
        style={styles.main}
      >
        <SegmentSummary {...summary} index={index + shift} />
      </Touchable>
      <View
        testID={`drag-handle-${index}`}
        aria-hidden
        // Declines the touch, so that the list becomes its responder.
        onStartShouldSetResponder={() => {
          if (isMovable) onGrab(id);
          return false;
        }}
        style={[styles.handle, !isMovable && styles.disabled]}
      >
        <GripVertical color={colors.textSecondary} size={20} />
      </View>
    </View>
  );
});

const createStyles = ({ colors, radius, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      marginBottom: ROW_GAP,
      borderRadius: radius.row,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    now: { backgroundColor: colors.primaryContainer },
    placeholder: { opacity: 0 },
    disabled: { opacity: 0.35 },
    lifted: {
      outlineWidth: 2,
      outlineStyle: 'solid',
      outlineColor: colors.primary,
      boxShadow: shadows.floating,
    },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: 14,
    },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
  });
