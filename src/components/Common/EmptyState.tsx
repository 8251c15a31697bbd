import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { Action } from './InlineAction';
import type { StatusTone } from './statusTones';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: StatusTone;
  action?: Action & { icon?: LucideIcon };
  /** Shown below `action`. */
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size={64} />
    <View style={styles.group}>
      <AppText variant="section" role="heading" align="center">
        {title}
      </AppText>
      <AppText tone="textSecondary" align="center">
        {message}
      </AppText>
    </View>
    {(action || children) && (
      <View style={styles.group}>
        {action && <Button {...action} />}
        {children}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    // In Yoga, flexGrow would also stretch a Card around this view.
    marginVertical: 'auto',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 8,
    paddingVertical: 24,
  },
  group: { width: '100%', maxWidth: 320, gap: 8 },
});
