import Monitor from 'lucide-react-native/icons/monitor';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  BottomSheet,
  Card,
  CodeTile,
  ListRow,
  Screen,
} from '../../components/Common';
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

export const ShareSessionScreen = ({
  navigation,
}: ScreenProps<'ShareSession'>) => {
  const styles = useStyles(createStyles);
  const { serverUrl } = useServices();
  const session = useSessionState(state => state.session);
  const pin = useAppSelector(selectMembership)?.pin ?? null;
  const origin =
    useAppSelector(root => root.session.resumeData.publicUrl) ?? serverUrl;
  const [isDisplayLinkOpen, setIsDisplayLinkOpen] = useState(false);
  useKeepAwake();

  const { code, displayKey } = session;
  const joinUrl = formatJoinLink(origin, { code, pin, displayKey: null });
  const displayUrl = formatJoinLink(origin, { code, pin: null, displayKey });

  return (
    <Screen
      title="Share session"
      subtitle={getSessionTitle(session)}
      onBack={navigation.goBack}
    >
      <Card style={styles.card}>
        <JoinQrCode url={joinUrl} label="QR code of the join link" />
        <AppText variant="caption" tone="textSecondary" align="center">
          Scan with Wingcue or any camera,{'\n'}or open{' '}
          {origin.replace(/^https?:\/\//, '')} in a browser
        </AppText>
        <View style={styles.tiles}>
          <CodeTile label="Code" value={code} />
          <CodeTile label="PIN" value={pin ?? ''} />
        </View>
      </Card>
      <LinkButtons url={joinUrl} />
      <ListRow
        icon={Monitor}
        title="Display-only link"
        subtitle="For a screen. It can’t take control."
        onPress={() => setIsDisplayLinkOpen(true)}
      />
      <JoinStatusCard onOpenDevices={() => navigation.navigate('Devices')} />
      <BottomSheet
        visible={isDisplayLinkOpen}
        title="Display-only link"
        subtitle="It joins as a display, and never reveals the PIN."
        onClose={() => setIsDisplayLinkOpen(false)}
        footer={<LinkButtons url={displayUrl} />}
      >
        <JoinQrCode url={displayUrl} label="QR code of the display-only link" />
      </BottomSheet>
    </Screen>
  );
};
