import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { formatCurrentSegment } from '../../../domain/rundown/labels';
import { useAppSelector } from '../../../hooks/useRedux';
import { useSessionState } from '../../../hooks/useSessionState';
import { selectIsOnline } from '../../../redux/session/selectors';
import { Button, Card, LIMITED_FONT_SCALE } from '../../Common';
import { SegmentControls } from '../../Rundown/SegmentControls';
import { TimerControls } from './TimerControls';
import { TimerReadout } from './TimerReadout';
import { TimerSheet } from './TimerSheet';
import { TimerStatusLine } from './TimerStatusLine';

type TimerCardProps = {
  isEnlarged: boolean;
};

export const TimerCard = ({ isEnlarged }: TimerCardProps) => {
  const isOnline = useAppSelector(selectIsOnline);
  const segmentLabel = useSessionState(formatCurrentSegment);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Card
      overline={segmentLabel ?? 'Timer'}
      headerRight={<TimerStatusLine hasSegment={segmentLabel !== null} />}
    >
      <TimerReadout
        isEnlarged={isEnlarged}
        trailing={
          <Button
            label="Edit"
            icon={Pencil}
            variant="tertiary"
            size="compact"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            disabled={!isOnline}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <TimerControls isEnlarged={isEnlarged} />
      <SegmentControls />
      {isSheetVisible && (
        <TimerSheet onClose={() => setIsSheetVisible(false)} />
      )}
    </Card>
  );
};
