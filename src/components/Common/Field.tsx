import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  /** Leaves `label` to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
};

/** A control with its label above, and its hint or error below. */
export const Field = ({
  label,
  hideLabel = false,
  hint,
  error,
  style,
  maxLabelScale = MAX_FONT_SCALE,
  children,
}: FieldProps & { maxLabelScale?: number; children: ReactNode }) => {
  const { colors } = useTheme();
  useAnnouncement(error ?? undefined);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="labelSmall" maxFontSizeMultiplier={maxLabelScale}>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <View style={styles.error}>
          <CircleAlert color={colors.error} size={16} style={styles.icon} />
          <AppText
            role="alert"
            variant="caption"
            tone="error"
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" tone="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  errorText: { flex: 1 },
});
