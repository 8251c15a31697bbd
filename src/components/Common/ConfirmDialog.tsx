import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconTile } from './IconTile';
import type { Action } from './InlineAction';
import { Overlay } from './Overlay';

type ConfirmDialogProps = {
  visible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  onConfirm(): void;
  /** Also called by Android Back and by a tap outside the dialog. */
  onCancel(): void;
  cancelLabel?: string;
  /** A second way to confirm, shown below the first. */
  secondaryAction?: Action;
  destructive?: boolean;
  confirmDisabled?: boolean;
  children?: ReactNode;
};

export const ConfirmDialog = ({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel = 'Cancel',
  secondaryAction,
  destructive = false,
  confirmDisabled = false,
  children,
}: ConfirmDialogProps) =>
  visible && (
    <Overlay label={title} placement="center" onClose={onCancel}>
      <FormScrollView fitsContent contentStyle={styles.content}>
        <View style={styles.heading}>
          {icon && (
            <IconTile
              icon={icon}
              tone={destructive ? 'error' : 'positive'}
              size={52}
            />
          )}
          <AppText
            variant="section"
            role="heading"
            align="center"
            style={styles.text}
          >
            {title}
          </AppText>
          {message !== undefined && (
            <AppText tone="textSecondary" align="center" style={styles.text}>
              {message}
            </AppText>
          )}
        </View>
        {children}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
          {secondaryAction && (
            <Button
              {...secondaryAction}
              variant="secondary"
              disabled={confirmDisabled}
            />
          )}
          <Button label={cancelLabel} variant="tertiary" onPress={onCancel} />
        </View>
      </FormScrollView>
    </Overlay>
  );

const styles = StyleSheet.create({
  content: { gap: 20, padding: 24 },
  heading: { alignItems: 'center', gap: 8 },
  text: { alignSelf: 'stretch' },
  actions: { gap: 8 },
});
