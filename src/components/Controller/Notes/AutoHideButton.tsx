import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { setAutoHide } from '../../../domain/changes/noteChanges';
import { AUTO_HIDE_SECONDS } from '../../../domain/limits';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useSessionState } from '../../../hooks/useSessionState';
import { BottomSheet, Button, PickerField } from '../../Common';
import { RowButton } from '../RowButton';

const formatAutoHide = (seconds: number) =>
  seconds === 0 ? 'Off' : `${seconds} s`;

const AUTO_HIDE_OPTIONS = AUTO_HIDE_SECONDS.map(value => ({
  value,
  label: formatAutoHide(value),
}));

type AutoHideButtonProps = { disabled: boolean };

export const AutoHideButton = ({ disabled }: AutoHideButtonProps) => {
  const changeSession = useChangeSession();
  const autoHideSec = useSessionState(state => state.notes.autoHideSec);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = formatAutoHide(autoHideSec);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <RowButton
        label={label}
        aria-label={`Auto-hide: ${label}`}
        icon={Timer}
        trailingIcon={ChevronDown}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Auto-hide notes"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <PickerField
          label="Hide after"
          options={AUTO_HIDE_OPTIONS}
          value={autoHideSec}
          onChange={seconds => changeSession(setAutoHide(seconds))}
        />
      </BottomSheet>
    </>
  );
};
