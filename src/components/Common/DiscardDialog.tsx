import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = { hasChanges: boolean; message: string };

/** Asks before any navigation that would drop unsaved changes. */
export const DiscardDialog = ({ hasChanges, message }: DiscardDialogProps) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        visible
        destructive
        title="Discard your changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};
