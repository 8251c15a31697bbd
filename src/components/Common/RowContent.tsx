import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { StatusTone } from './statusTones';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: StatusTone;
};

export const RowContent = ({
  title,
  subtitle,
  icon,
  iconTone,
  iconSize,
}: RowContentProps & { iconSize?: number }) => (
  <>
    {icon && <IconTile icon={icon} tone={iconTone} size={iconSize} />}
    <View style={styles.text}>
      <AppText variant="label">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" tone="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  </>
);

const styles = StyleSheet.create({ text: { flex: 1, gap: 1 } });
