import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Card,
  CodeTile,
  ListRow,
  Screen,
} from '../../components/Common';
import { OperatorAlert } from '../../components/Devices/OperatorAlert';
import { JoinBlockedBanner } from '../../components/Share/JoinBlockedBanner';
import { JoinQrCode } from '../../components/Share/JoinQrCode';
import { JoinStatusCard } from '../../components/Share/JoinStatusCard';
import { LinkButtons } from '../../components/Share/LinkButtons';
import { formatJoinLink } from '../../domain/input/joinLink';
import { getSessionTitle } from '../../domain/session/labels';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { selectMembership } from '../../redux/session/selectors';
import { createStyles } from './ShareSessionScreen.styles';

const DISPLAY_LINK_ROW = {
  icon: Monitor,
  title: 'Display-only link',
  subtitle: 'For a screen. It can’t take control.',
};
const PIN_LINK_ROW = {
  icon: KeyRound,
  title: 'Link with the PIN',
  subtitle: 'For crew. It can join as a controller.',
};

export const ShareSessionScreen = ({
  navigation,
}: ScreenProps<'ShareSession'>) => {
  const styles = useStyles(createStyles);
  const { serverUrl } = useServices();
  const session = useSessionState(state => state.session);
  const pin = useAppSelector(selectMembership)?.pin ?? null;
  const origin =
    useAppSelector(root => root.session.resumeData.publicUrl) ?? serverUrl;
  const [isDisplayOnly, setIsDisplayOnly] = useState(false);
  useKeepAwake();

  const { code, displayKey } = session;
  const url = formatJoinLink(
    origin,
    isDisplayOnly
      ? { code, pin: null, displayKey }
      : { code, pin, displayKey: null },
  );
  const host = origin.replace(/^https?:\/\//, '');

  return (
    <Screen
      title="Share session"
      subtitle={getSessionTitle(session)}
      onBack={navigation.goBack}
      floatingBar={
        <>
          <OperatorAlert />
          <JoinBlockedBanner />
        </>
      }
    >
      {/* One link at a time: whoever scans the display-only one must not see the PIN. */}
      <Card style={styles.card}>
        <JoinQrCode url={url} />
        <AppText variant="caption" tone="textSecondary" align="center">
          {isDisplayOnly
            ? 'Scan with the screen’s camera,\nor send it the link'
            : `Scan with Wingcue or any camera,\nor open ${host} in a browser`}
        </AppText>
        {isDisplayOnly ? (
          <Banner
            tone="positive"
            icon={Monitor}
            title="Display only"
            message="This link never reveals the PIN, and can’t take control."
            style={styles.notice}
          />
        ) : (
          <View style={styles.tiles}>
            <CodeTile label="Code" value={code} />
            <CodeTile label="PIN" value={pin ?? ''} />
          </View>
        )}
      </Card>
      <LinkButtons url={url} />
      <ListRow
        {...(isDisplayOnly ? PIN_LINK_ROW : DISPLAY_LINK_ROW)}
        onPress={() => setIsDisplayOnly(!isDisplayOnly)}
      />
      <JoinStatusCard onOpenDevices={() => navigation.navigate('Devices')} />
    </Screen>
  );
};
