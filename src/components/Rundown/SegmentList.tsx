import { useCallback, useState } from 'react';
import {
  Animated,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Theme } from '../../constants/theme';
import { moveSegment } from '../../domain/changes/rundownChanges';
import { findSegmentIndex, toDraft } from '../../domain/rundown/segments';
import type { Segment } from '../../domain/session/types';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useStyles } from '../../hooks/useStyles';
import { selectIsOnline } from '../../redux/session/selectors';
import { SegmentRow, useRowPitch } from './SegmentRow';
import type { SegmentStatus } from './SegmentSummary';
import { getRowShift, MAX_DRAG_VIEWPORTS, useRowDrag } from './useRowDrag';
import { useRundown } from './useRundown';

type SegmentListProps = {
  /** The height at the bottom that the action bar covers. */
  bottomInset: number;
  onOpenSegment(id: string): void;
};

export const SegmentList = ({
  bottomInset,
  onOpenSegment,
}: SegmentListProps) => {
  const styles = useStyles(createStyles);
  const { segments, progress, currentIndex, nextIndex } = useRundown();
  const isOnline = useAppSelector(selectIsOnline);
  const changeSession = useChangeSession();
  const rowPitch = useRowPitch();
  const visibleRowCount = Math.ceil(useWindowDimensions().height / rowPitch);
  // Opens at the row above the current one, once that would be out of view.
  const [initialIndex] = useState(() =>
    currentIndex > visibleRowCount / 2 ? currentIndex - 1 : 0,
  );

  const moveRow = useCallback(
    (id: string, toIndex: number) => changeSession(moveSegment(id, toIndex)),
    [changeSession],
  );
  const { drag, liftedTop, grabRow, listRef, listProps, containerProps } =
    useRowDrag({ rows: segments, rowPitch, bottomInset, onDrop: moveRow });
  const fromIndex = findSegmentIndex(segments, drag?.id ?? null);
  const liftedSegment = segments[fromIndex];
  const toIndex = drag && liftedSegment ? drag.toIndex : fromIndex;

  const getStatus = (index: number, hasRun: boolean): SegmentStatus => {
    if (index === currentIndex) return 'now';
    if (index === nextIndex) return 'next';
    if (index > nextIndex) return 'upcoming';
    return hasRun ? 'done' : 'skipped';
  };

  const getRowProps = (segment: Segment, index: number) => {
    const run = progress.runs[segment.id];
    return {
      ...toDraft(segment),
      id: segment.id,
      index,
      status: getStatus(index, run !== undefined),
      actualMs: run?.endedAt ? run.endedAt - run.startedAt : null,
      isMovable: isOnline,
      onOpen: onOpenSegment,
      onMove: moveRow,
      onGrab: grabRow,
    };
  };

  return (
    <View testID="segment-list" {...containerProps} style={styles.container}>
      <FlatList
        ref={listRef}
        {...listProps}
        data={segments}
        getItemLayout={(_, index) => ({
          index,
          length: rowPitch,
          offset: index * rowPitch,
        })}
        initialScrollIndex={initialIndex < segments.length ? initialIndex : 0}
        initialNumToRender={visibleRowCount}
        windowSize={2 * (MAX_DRAG_VIEWPORTS + 1) + 1}
        removeClippedSubviews={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        renderItem={({ item, index }) => (
          <SegmentRow
            {...getRowProps(item, index)}
            shift={getRowShift(index, fromIndex, toIndex)}
            dragRole={index === fromIndex ? 'placeholder' : undefined}
          />
        )}
      />
      {liftedSegment && (
        <Animated.View
          aria-hidden
          style={[styles.lifted, { transform: [{ translateY: liftedTop }] }]}
        >
          <SegmentRow
            {...getRowProps(liftedSegment, fromIndex)}
            index={toIndex}
            dragRole="lifted"
          />
        </Animated.View>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // Spans the gutters, so that the rows' shadows are not clipped.
    container: { flex: 1, marginHorizontal: -spacing.gutter },
    content: { paddingHorizontal: spacing.gutter },
    lifted: {
      position: 'absolute',
      top: 0,
      left: spacing.lg,
      right: spacing.lg,
      pointerEvents: 'none',
    },
  });
