import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { ACTION_BAR_HEIGHT } from './ActionBar';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader } from './ScreenHeader';

type ScreenProps = {
  title?: string;
  subtitle?: ReactNode;
  onBack?(): void;
  headerRight?: ReactNode;
  /** A custom header, for a screen with no `title`. */
  header?: ReactNode;
  /** Draws the mint circle. Screens used during a show turn it off. */
  circle?: boolean;
  /** Turn it off when a child scrolls by itself, as a FlatList does. */
  scroll?: boolean;
  /** Makes room for two columns on a tablet. */
  wide?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, which can scroll clear of it. */
  floatingBar?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const Screen = ({
  title,
  subtitle,
  onBack,
  headerRight,
  header,
  circle = true,
  scroll = true,
  wide = false,
  footer,
  floatingBar,
  contentStyle,
  children,
}: ScreenProps) => {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  const column = [
    styles.column,
    { maxWidth: wide ? sizes.wideContentMaxWidth : sizes.contentMaxWidth },
  ];
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const barOffset = Math.max(insets.bottom - spacing.sm, spacing.md);
  const bottomClearance = floatingBar
    ? barOffset + ACTION_BAR_HEIGHT
    : insets.bottom;
  const content = [
    column,
    styles.content,
    {
      paddingBottom:
        (footer ? 0 : bottomClearance) + (scroll ? spacing.gutter : 0),
    },
    contentStyle,
  ];

  return (
    <View style={styles.screen}>
      {circle && <View style={styles.circle} />}
      {/* Edge-to-edge Android does not resize the window, so it pads too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, sideInsets, { paddingTop: insets.top }]}
      >
        <View style={[column, styles.header]}>
          {title === undefined ? (
            header
          ) : (
            <ScreenHeader
              title={title}
              subtitle={subtitle}
              onBack={onBack}
              right={headerRight}
            />
          )}
        </View>
        {scroll ? (
          <FormScrollView contentStyle={content}>{children}</FormScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer && (
          <View
            style={[column, styles.footer, { marginBottom: insets.bottom }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {floatingBar && (
        <View style={[styles.dock, sideInsets, { paddingBottom: barOffset }]}>
          <View style={styles.floatingBar}>{floatingBar}</View>
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors, isDark, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    fill: { flex: 1 },
    circle: {
      position: 'absolute',
      top: -120,
      right: -90,
      width: 270,
      height: 270,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
      opacity: isDark ? 0.4 : 0.6,
    },
    column: {
      alignSelf: 'center',
      width: '100%',
      paddingHorizontal: spacing.gutter,
    },
    header: { paddingTop: 10, paddingBottom: spacing.sm },
    content: { gap: spacing.md, paddingTop: spacing.xs },
    footer: {
      gap: spacing.sm,
      paddingVertical: spacing.md,
      backgroundColor: colors.background,
      boxShadow: shadows.backgroundFade,
    },
    // Opaque, so that no sliver of content shows between or below the bars.
    dock: {
      position: 'absolute',
      bottom: 0,
      width: '100%',
      alignItems: 'center',
      backgroundColor: colors.background,
      boxShadow: shadows.backgroundFade,
    },
    floatingBar: {
      width: '100%',
      maxWidth: 512,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
  });
