import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { useAnnouncement } from './useAnnouncement';

const ENTER_DURATION_MS = 200;

export type OverlayContent = {
  label: string;
  placement: 'center' | 'bottom';
  onClose(): void;
  children: ReactNode;
};

type OverlayLayerProps = OverlayContent & {
  isCovered: boolean;
  isAnimated: boolean;
};

export const OverlayLayer = ({
  label,
  placement,
  onClose,
  children,
  isCovered,
  isAnimated,
}: OverlayLayerProps) => {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));
  useAnnouncement(label);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [placement === 'bottom' ? height / 2 : spacing.lg, 0],
  });
  const bottomInset =
    placement === 'bottom'
      ? { paddingBottom: insets.bottom }
      : { marginBottom: insets.bottom + spacing.md };

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {/* As tall as the window, so that it continues behind the keyboard. */}
      <Animated.View
        aria-hidden
        style={[styles.scrim, { height, opacity: progress }]}
      >
        <Pressable
          testID="overlay-scrim"
          tabIndex={-1}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <View
        style={[
          styles.frame,
          styles[`${placement}Frame`],
          {
            paddingTop: insets.top + spacing.md,
            marginLeft: insets.left,
            marginRight: insets.right,
          },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            styles[`${placement}Panel`],
            bottomInset,
            { transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </View>
  );
};

const createStyles = ({ colors, radius, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: {
      position: 'absolute',
      width: '100%',
      backgroundColor: colors.scrim,
    },
    frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    centerFrame: {
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
    },
    bottomFrame: { justifyContent: 'flex-end' },
    panel: {
      flexShrink: 1,
      width: '100%',
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    centerPanel: {
      maxWidth: 400,
      borderRadius: radius.feature,
      borderWidth: 1,
      borderColor: colors.border,
    },
    bottomPanel: {
      maxWidth: sizes.contentMaxWidth,
      borderTopLeftRadius: radius.feature,
      borderTopRightRadius: radius.feature,
    },
  });
