import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { describeApiError } from '../../api/describeApiError';
import { useAbortableRequest } from '../../hooks/useAbortableRequest';
import { useAppDispatch } from '../../hooks/useRedux';
import { replaceSessionCode } from '../../redux/session/hostThunks';
import { ConfirmDialog, showToast } from '../Common';

type NewCodeDialogProps = { visible: boolean; onClose(): void };

export const NewCodeDialog = ({ visible, onClose }: NewCodeDialogProps) => {
  const dispatch = useAppDispatch();
  const { createSignal, abortRequest } = useAbortableRequest();
  const [isPending, setIsPending] = useState(false);

  const replaceCode = async () => {
    const signal = createSignal();
    setIsPending(true);
    try {
      await dispatch(replaceSessionCode(signal));
      showToast({ tone: 'success', message: 'Share the new code and PIN.' });
      onClose();
    } catch (error) {
      if (signal.aborted) return;
      showToast({ tone: 'error', message: describeApiError(error) });
    } finally {
      setIsPending(false);
    }
  };

  return (
    <ConfirmDialog
      visible={visible}
      icon={KeyRound}
      title="Get a new code?"
      message="The timer, style and rundown stay. Old links stop working, and the other devices are disconnected and have to join again."
      confirmLabel="Get new code"
      confirmDisabled={isPending}
      onConfirm={replaceCode}
      onCancel={() => {
        abortRequest();
        onClose();
      }}
    />
  );
};
