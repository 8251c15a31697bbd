import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '../Common';
import { LeaveSessionDialog } from '../Session/LeaveSessionDialog';

export const LeaveButton = () => {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        label="Leave session"
        icon={LogOut}
        variant="destructiveSecondary"
        onPress={() => setIsDialogVisible(true)}
      />
      <LeaveSessionDialog
        visible={isDialogVisible}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
};
