import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';
import { setStageOptions } from '../../domain/changes/stageChanges';
import type { TimerEdit } from '../../domain/changes/timerEdits';
import type { StageOptions } from '../../domain/session/types';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import { Card, SwitchRow } from '../Common';
import { ShowLogoRow } from '../Logo/ShowLogoRow';
import { TimerEditDialog } from './Timer/TimerEditDialog';

export const StageCard = () => {
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const options = useSessionState(state => state.stageOptions);
  const hasRundown = useSessionState(
    state => state.rundown.segments.length > 0,
  );
  const [edit, setEdit] = useState<TimerEdit | null>(null);

  const changeOptions = (changedOptions: Partial<StageOptions>) =>
    changeSession(setStageOptions(changedOptions));

  return (
    <Card overline="Stage">
      <View>
        {/* The stage always shows the timer or the page. */}
        <SwitchRow
          title="Show timer"
          icon={Timer}
          value={options.showTimer}
          disabled={!isOnline || (options.showTimer && !options.showPage)}
          onChange={showTimer => changeOptions({ showTimer })}
        />
        <SwitchRow
          title="Show page"
          icon={FileText}
          value={options.showPage}
          disabled={!isOnline || (options.showPage && !options.showTimer)}
          onChange={showPage => changeOptions({ showPage })}
        />
        <SwitchRow
          title="Show wall clock"
          icon={Clock}
          value={options.showWallClock}
          disabled={!isOnline}
          onChange={isEnabled => setEdit({ type: 'wallClock', isEnabled })}
        />
        {hasRundown && (
          <SwitchRow
            title="Show next title"
            icon={SkipForward}
            value={options.showNextTitle}
            disabled={!isOnline}
            onChange={showNextTitle => changeOptions({ showNextTitle })}
          />
        )}
        <ShowLogoRow />
      </View>
      {edit && (
        <TimerEditDialog
          edit={edit}
          onApplied={() => setEdit(null)}
          onCancel={() => setEdit(null)}
        />
      )}
    </Card>
  );
};
