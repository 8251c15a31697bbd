import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = (theme: Theme) => {
  const { colors, fixedColors, radius, shadows, spacing } = theme;
  const floatingSurface = {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  } as const;

  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: fixedColors.black },
    fill: { flex: 1 },
    controls: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      bottom: spacing.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    panel: {
      ...floatingSurface,
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: spacing.md,
      width: '100%',
      maxWidth: 460,
      padding: spacing.md,
      paddingLeft: spacing.gutter,
      borderRadius: radius.feature,
    },
    panelText: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2 },
    panelActions: { flexDirection: 'row', gap: spacing.sm },
    hint: {
      ...floatingSurface,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
      pointerEvents: 'none',
    },
    hintText: { flexShrink: 1 },
  });
};
