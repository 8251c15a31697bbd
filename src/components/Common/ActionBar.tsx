import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const ACTION_BAR_HEIGHT = 66;

type ActionBarProps = { children: ReactNode };

export const ActionBar = ({ children }: ActionBarProps) => {
  const styles = useStyles(createStyles);
  return (
    <View role="toolbar" style={styles.bar}>
      {children}
    </View>
  );
};

type ActionBarItemProps = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  disabled?: boolean;
};

export const ActionBarItem = ({
  icon: Icon,
  label,
  onPress,
  disabled = false,
}: ActionBarItemProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.item, disabled && styles.disabled]}
    >
      <Icon color={colors.text} size={22} />
      <AppText
        variant="tag"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, shadows, sizes }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: ACTION_BAR_HEIGHT,
      padding: 6,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    item: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      minWidth: sizes.touchTarget,
      minHeight: 52,
    },
    label: { fontSize: 11, lineHeight: 14 },
    disabled: { opacity: 0.4 },
  });
