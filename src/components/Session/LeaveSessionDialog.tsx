import LogOut from 'lucide-react-native/icons/log-out';
import { getSessionTitle } from '../../domain/session/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { leaveSession } from '../../redux/session/connection';
import { ConfirmDialog } from '../Common';

type LeaveSessionDialogProps = {
  visible: boolean;
  onCancel(): void;
  onLeft?(): void;
};

export const LeaveSessionDialog = ({
  visible,
  onCancel,
  onLeft,
}: LeaveSessionDialogProps) => {
  const dispatch = useAppDispatch();
  const session = useAppSelector(root => root.session.state?.session);

  const confirmLeave = () => {
    dispatch(leaveSession());
    onLeft?.();
  };

  return (
    <ConfirmDialog
      visible={visible}
      icon={LogOut}
      title={`Leave ${session ? getSessionTitle(session) : 'this session'}?`}
      message="The other devices keep running. You can rejoin from Recent."
      confirmLabel="Leave"
      cancelLabel="Stay"
      destructive
      onConfirm={confirmLeave}
      onCancel={onCancel}
    />
  );
};
