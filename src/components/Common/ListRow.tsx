import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type ListRowProps = RowContentProps & {
  onPress?(): void;
  /** Replaces the chevron. It is outside the row's touch target. */
  trailing?: ReactNode;
  /** `flat` has no card of its own, for a row inside a card or a sheet. */
  variant?: 'card' | 'flat';
  disabled?: boolean;
  /** Defaults to `title`. */
  'aria-label'?: string;
};

export const ListRow = ({
  onPress,
  trailing,
  variant = 'card',
  disabled = false,
  'aria-label': ariaLabel,
  ...content
}: ListRowProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, variant === 'card' && styles.card]}>
      {onPress ? (
        <Touchable
          aria-label={ariaLabel ?? content.title}
          accessibilityHint={content.subtitle}
          disabled={disabled}
          onPress={onPress}
          style={[
            styles.main,
            styles[`${variant}Main`],
            disabled && styles.disabled,
          ]}
        >
          <RowContent {...content} />
          {!trailing && <ChevronRight color={colors.textSecondary} size={20} />}
        </Touchable>
      ) : (
        <View style={[styles.main, styles[`${variant}Main`]]}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
};

const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    card: {
      paddingHorizontal: 14,
      borderRadius: radius.row,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
    cardMain: { minHeight: 72, paddingVertical: 14 },
    flatMain: { minHeight: 52, paddingVertical: 6 },
    disabled: { opacity: 0.5 },
  });
