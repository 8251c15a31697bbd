import ListEnd from 'lucide-react-native/icons/list-end';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { restartShow } from '../../domain/changes/progressChanges';
import { replaceSegments } from '../../domain/changes/rundownChanges';
import { setStageOptions } from '../../domain/changes/stageChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import {
  BottomSheet,
  ConfirmDialog,
  Divider,
  SettingsRow,
  SwitchRow,
} from '../Common';

type RundownOptionsSheetProps = { onClose(): void };

const CONFIRMATIONS = {
  restart: {
    icon: RotateCcw,
    title: 'Restart the show?',
    message: 'This resets the timer and clears the report. The segments stay.',
    confirmLabel: 'Restart',
    change: restartShow(),
  },
  clear: {
    icon: Trash,
    title: 'Clear the rundown?',
    message: 'This deletes every segment and the report, for all operators.',
    confirmLabel: 'Clear',
    change: replaceSegments([]),
  },
};

export const RundownOptionsSheet = ({ onClose }: RundownOptionsSheetProps) => {
  const isOnline = useAppSelector(selectIsOnline);
  const showNextTitle = useSessionState(
    state => state.stageOptions.showNextTitle,
  );
  const changeSession = useChangeSession();
  const [action, setAction] = useState<keyof typeof CONFIRMATIONS | null>(null);

  if (action) {
    const { change, ...dialogProps } = CONFIRMATIONS[action];
    return (
      <ConfirmDialog
        {...dialogProps}
        visible
        destructive
        confirmDisabled={!isOnline}
        onConfirm={() => {
          changeSession(change);
          onClose();
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <BottomSheet visible title="Rundown options" onClose={onClose}>
      <View>
        <SwitchRow
          icon={ListEnd}
          title="Show next title"
          subtitle="On the stage"
          value={showNextTitle}
          disabled={!isOnline}
          onChange={value =>
            changeSession(setStageOptions({ showNextTitle: value }))
          }
        />
        <Divider />
        <SettingsRow
          icon={RotateCcw}
          title="Restart show"
          subtitle="Use it after a rehearsal"
          disabled={!isOnline}
          onPress={() => setAction('restart')}
        />
        <Divider />
        <SettingsRow
          icon={Trash}
          iconTone="error"
          title="Clear rundown"
          disabled={!isOnline}
          onPress={() => setAction('clear')}
        />
      </View>
    </BottomSheet>
  );
};
