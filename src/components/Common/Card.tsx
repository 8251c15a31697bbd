import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText, LIMITED_FONT_SCALE } from './AppText';

type CardProps = ViewProps & {
  overline?: string;
  /** Sits at the end of the overline's row. */
  headerRight?: ReactNode;
  variant?: 'surface' | 'feature';
};

export const Card = ({
  overline,
  headerRight,
  variant = 'surface',
  style,
  children,
  ...viewProps
}: CardProps) => {
  const styles = useStyles(createStyles);

  return (
    <View {...viewProps} style={[styles[variant], style]}>
      {overline !== undefined && (
        <View style={styles.header}>
          <AppText
            variant="overline"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.overline}
          >
            {overline}
          </AppText>
          {headerRight}
        </View>
      )}
      {children}
    </View>
  );
};

const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    surface: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    feature: {
      gap: spacing.md,
      padding: spacing.gutter,
      borderRadius: radius.feature,
      backgroundColor: colors.primaryContainer,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    overline: { flexGrow: 1, flexShrink: 1 },
  });
