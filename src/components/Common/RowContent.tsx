import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useScaledWidth';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { StatusTone } from './statusTones';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: StatusTone;
};

type RowContentOptions = { iconSize?: number; children?: ReactNode };

/** A row's icon and text. `children` go below the text. */
export const RowContent = ({
  title,
  subtitle,
  icon,
  iconTone,
  iconSize,
  children,
}: RowContentProps & RowContentOptions) => {
  const hasLargeText = useHasLargeText();

  return (
    <>
      {icon && !hasLargeText && (
        <IconTile icon={icon} tone={iconTone} size={iconSize} />
      )}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
};

const styles = StyleSheet.create({ text: { flex: 1, gap: 1 } });
