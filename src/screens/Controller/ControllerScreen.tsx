import { Text, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/Common';
import { ConnectionBanner } from '../../components/Controller/ConnectionBanner';
import { ControllerActionBar } from '../../components/Controller/ControllerActionBar';
import { FreshStartBanner } from '../../components/Controller/FreshStartBanner';
import { LeaveButton } from '../../components/Controller/LeaveButton';
import { NotesCard } from '../../components/Controller/Notes/NotesCard';
import { PageCard } from '../../components/Controller/Page/PageCard';
import { StageCard } from '../../components/Controller/StageCard';
import { TimerCard } from '../../components/Controller/Timer/TimerCard';
import { DevicesCard } from '../../components/Devices/DevicesCard';
import { DisplayStatusChip } from '../../components/Devices/DisplayStatusChip';
import { OperatorAlert } from '../../components/Devices/OperatorAlert';
import { PageTurnKeys } from '../../components/Devices/PageTurnKeys';
import { PreviewCard } from '../../components/Devices/PreviewCard';
import { getSessionTitle } from '../../domain/session/labels';
import { useCues } from '../../hooks/useCues';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from './ControllerScreen.styles';

const TWO_COLUMN_MIN_WIDTH = 700;
/** Fits both enlarged cards and the Notes card. */
const ENLARGED_CARDS_MIN_HEIGHT = 1100;

export const ControllerScreen = ({ navigation }: ScreenProps<'Controller'>) => {
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const isWide = width >= TWO_COLUMN_MIN_WIDTH;
  const isTall = height >= ENLARGED_CARDS_MIN_HEIGHT && isWide;
  const title = useSessionState(state => getSessionTitle(state.session));
  const code = useSessionState(state => state.session.code);
  const pin = useAppSelector(root => root.session.membership?.pin);
  const showTimer = useSessionState(state => state.stageOptions.showTimer);
  const showPage = useSessionState(state => state.stageOptions.showPage);
  useKeepAwake();
  useCues();

  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <Screen
      title={title}
      subtitle={
        <>
          <Text style={styles.credential}>{code}</Text>
          {' · PIN '}
          <Text style={styles.credential}>{pin}</Text>
        </>
      }
      onBack={() => navigation.popTo('Home')}
      headerRight={<DisplayStatusChip />}
      circle={false}
      wide={isWide}
      floatingBar={
        <>
          <FreshStartBanner />
          <OperatorAlert />
          <ConnectionBanner />
          <ControllerActionBar />
        </>
      }
    >
      <PageTurnKeys />
      {/* One tree for both layouts, so a rotation closes no sheet. */}
      <View style={[styles.cards, isWide && styles.columns]}>
        <View style={columnStyle}>
          {showTimer && <TimerCard isEnlarged={isTall || !showPage} />}
          {showPage && (
            <PageCard
              isEnlarged={isTall || !showTimer}
              hasSegmentControls={!showTimer}
            />
          )}
          <NotesCard />
        </View>
        <View style={columnStyle}>
          {isWide && <PreviewCard />}
          <DevicesCard offersPreview={!isWide} />
          <StageCard />
          <LeaveButton />
        </View>
      </View>
    </Screen>
  );
};
