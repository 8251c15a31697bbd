import { ConfirmDialog } from '../Common';

type DiscardDraftDialogProps = {
  visible: boolean;
  onDiscard(): void;
  onCancel(): void;
};

/** Asks before a sheet closes with text that is not saved. */
export const DiscardDraftDialog = ({
  visible,
  onDiscard,
  onCancel,
}: DiscardDraftDialogProps) => (
  <ConfirmDialog
    visible={visible}
    destructive
    title="Discard your changes?"
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    onConfirm={onDiscard}
    onCancel={onCancel}
  />
);
