import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/Common';

type DiscardDialogProps = { hasChanges: boolean };

/** Asks before any navigation that would drop unsaved changes. */
export const DiscardDialog = ({ hasChanges }: DiscardDialogProps) => {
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
        message="They haven’t been saved, so the stage keeps its current style."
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
