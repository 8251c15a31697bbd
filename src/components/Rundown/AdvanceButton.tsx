import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { endShow } from '../../domain/changes/progressChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useIsNarrow } from '../../hooks/useScaledWidth';
import { selectIsOnline } from '../../redux/session/selectors';
import { Button, ConfirmDialog, LIMITED_FONT_SCALE } from '../Common';
import { LoadSegmentDialog } from './LoadSegmentDialog';
import { useRundown } from './useRundown';

type Confirmation = { type: 'load' | 'end'; segmentId: string };

/** "Next segment", then "End show" on the last one, then "Report". */
export const AdvanceButton = () => {
  const navigation = useNavigation();
  const { current, next } = useRundown();
  const isOnline = useAppSelector(selectIsOnline);
  const changeSession = useChangeSession();
  const isNarrow = useIsNarrow();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeDialog = () => setConfirmation(null);

  const getAction = () => {
    if (next) {
      return {
        label: isNarrow ? 'Next' : 'Next segment',
        'aria-label': 'Next segment',
        trailingIcon: SkipForward,
        disabled: !isOnline,
        onPress: () => setConfirmation({ type: 'load', segmentId: next.id }),
      };
    }
    if (current) {
      return {
        label: isNarrow ? 'End' : 'End show',
        'aria-label': 'End show',
        trailingIcon: Flag,
        disabled: !isOnline,
        onPress: () => setConfirmation({ type: 'end', segmentId: current.id }),
      };
    }
    return {
      label: 'Report',
      'aria-label': 'See the report',
      trailingIcon: ChartNoAxesColumn,
      onPress: () => navigation.navigate('Report'),
    };
  };

  return (
    <>
      <Button
        {...getAction()}
        variant="secondary"
        size="compact"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={{ minWidth: isNarrow ? 84 : 148 }}
      />
      {confirmation?.type === 'load' && (
        <LoadSegmentDialog
          segmentId={confirmation.segmentId}
          onClose={closeDialog}
        />
      )}
      {confirmation?.type === 'end' && (
        <ConfirmDialog
          visible
          icon={Flag}
          title="End the show?"
          message="This stops the timer and completes the report."
          confirmLabel="End show"
          confirmDisabled={!isOnline}
          onConfirm={() => {
            changeSession(endShow(confirmation.segmentId));
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
};
