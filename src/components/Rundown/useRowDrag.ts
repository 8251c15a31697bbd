import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  Animated,
  type FlatList,
  type FlatListProps,
  type ViewProps,
} from 'react-native';
import { clamp } from '../../domain/math';
import { useHaptics } from '../../hooks/useHaptics';

type RowDragOptions<Row> = {
  rows: Row[];
  rowPitch: number;
  /** The height at the bottom of the list that other controls cover. */
  bottomInset: number;
  onDrop(id: string, toIndex: number): void;
};

type Drag = { id: string; toIndex: number };

const SCROLL_INTERVAL_MS = 16;
const MAX_SCROLL_STEP = 14;

/**
 * The rows within this many viewports of the visible ones must stay mounted,
 * since a touch stops reporting when the view that it began on unmounts.
 */
export const MAX_DRAG_VIEWPORTS = 3;

/**
 * Reorders a FlatList of equal rows. A row's handle calls `grabRow`, and the
 * view around the list takes the touch, which on iOS also stops the scrolling.
 */
export const useRowDrag = <Row extends { id: string }>({
  rows,
  rowPitch,
  bottomInset,
  onDrop,
}: RowDragOptions<Row>) => {
  const playHaptic = useHaptics();
  const listRef = useRef<FlatList<Row>>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const grabbedId = useRef<string | null>(null);
  /** `top` values are the lifted row's position in the viewport. */
  const gesture = useRef({
    startPageY: 0,
    startOffset: 0,
    startTop: 0,
    top: 0,
  });
  const [liftedTop] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<Drag | null>(null);

  const grabRow = useCallback((id: string) => {
    grabbedId.current = id;
  }, []);

  const updateTarget = () => {
    const position = (gesture.current.top + viewport.current.offset) / rowPitch;
    const toIndex = clamp(Math.round(position), 0, rows.length - 1);
    if (drag && toIndex !== drag.toIndex) setDrag({ ...drag, toIndex });
  };

  const scrollAtEdge = useEffectEvent(() => {
    const { top, startTop, startOffset } = gesture.current;
    const { offset, height } = viewport.current;
    const visibleHeight = height - bottomInset;
    // Only an edge that the row has moved towards scrolls the list.
    const overshoot =
      top < startTop
        ? Math.min(top, 0)
        : Math.max(top - Math.max(visibleHeight - rowPitch, startTop), 0);
    if (overshoot === 0) return;
    const range = MAX_DRAG_VIEWPORTS * height;
    const maxOffset = Math.max(rows.length * rowPitch - visibleHeight, offset);
    viewport.current.offset = clamp(
      offset + clamp(overshoot / 3, -MAX_SCROLL_STEP, MAX_SCROLL_STEP),
      Math.max(startOffset - range, 0),
      Math.min(startOffset + range, maxOffset),
    );
    listRef.current?.scrollToOffset({
      offset: viewport.current.offset,
      animated: false,
    });
    updateTarget();
  });

  // Another operator can delete the row during the drag.
  const isDragging = rows.some(({ id }) => id === drag?.id);
  useEffect(() => {
    if (!isDragging) return;
    const interval = setInterval(scrollAtEdge, SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isDragging]);

  const containerProps: ViewProps = {
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
    },
    onStartShouldSetResponderCapture: () => {
      grabbedId.current = null;
      return false;
    },
    onStartShouldSetResponder: () => grabbedId.current !== null,
    onResponderGrant: ({ nativeEvent }) => {
      const index = rows.findIndex(({ id }) => id === grabbedId.current);
      const row = rows[index];
      if (!row) return false;
      const startOffset = viewport.current.offset;
      const top = index * rowPitch - startOffset;
      const startPageY = nativeEvent.pageY;
      gesture.current = { startPageY, startOffset, startTop: top, top };
      liftedTop.setValue(top);
      setDrag({ id: row.id, toIndex: index });
      playHaptic('tap');
      // Keeps Android's native views from taking the touch over.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => {
      const { startTop, startPageY } = gesture.current;
      gesture.current.top = startTop + nativeEvent.pageY - startPageY;
      liftedTop.setValue(gesture.current.top);
      updateTarget();
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: () => {
      if (drag) onDrop(drag.id, drag.toIndex);
      setDrag(null);
    },
    onResponderTerminate: () => setDrag(null),
  };

  const listProps: Partial<FlatListProps<Row>> = {
    scrollEnabled: !isDragging,
    scrollEventThrottle: SCROLL_INTERVAL_MS,
    // During a drag `scrollAtEdge` owns the offset, and these events lag it.
    onScroll: ({ nativeEvent }) => {
      if (!isDragging) viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };

  return { drag, liftedTop, grabRow, listRef, listProps, containerProps };
};

/** How many rows the row at `index` is displaced while another is dragged. */
export const getRowShift = (
  index: number,
  fromIndex: number,
  toIndex: number,
) => {
  if (index === fromIndex) return toIndex - fromIndex;
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
};
