import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Leaves room for the error or the button below the focused input. */
const INPUT_CLEARANCE = 64;

type FormScrollViewProps = {
  /** Takes the height of its content, where it would fill its parent. */
  fitsContent?: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Scrolls its focused input into view once the keyboard has shrunk it. */
export const FormScrollView = ({
  fitsContent = false,
  contentStyle,
  children,
}: FormScrollViewProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!contentRef.current) return;
    // measureLayout does not call back for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, inputTop, _width, inputHeight) => {
        const { offset, height } = viewport.current;
        const minOffset = inputTop + inputHeight + INPUT_CLEARANCE - height;
        if (minOffset > offset)
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, inputTop) });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={fitsContent && styles.fit}
      contentContainerStyle={styles.fill}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        // iOS shrinks this view before keyboardDidShow, and Android after it.
        if (Keyboard.isVisible()) revealFocusedInput();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.fill, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  fit: { flexGrow: 0 },
});
