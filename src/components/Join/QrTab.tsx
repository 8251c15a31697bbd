import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseJoinLink, type JoinLink } from '../../domain/input/joinLink';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import { AppText, Banner, Button, Card, EmptyState } from '../Common';
import { createStyles } from './QrTab.styles';

type QrTabProps = { onLink(link: JoinLink): void; onEnterManually(): void };

export const QrTab = ({ onLink, onEnterManually }: QrTabProps) => {
  const styles = useStyles(createStyles);
  const { camera } = useServices();
  const playHaptic = useHaptics();
  const permission = useCameraPermission();
  const [sawOtherCode, setSawOtherCode] = useState(false);

  const handleScan = (text: string) => {
    const link = parseJoinLink(text);
    setSawOtherCode(link === null);
    if (link === null) return;
    playHaptic('success');
    onLink(link);
  };

  if (permission === 'denied' || permission === 'unavailable') {
    const isDenied = permission === 'denied';
    return (
      <Card>
        <EmptyState
          icon={CameraOff}
          tone="neutral"
          title={isDenied ? 'Camera access is off' : 'No camera found'}
          message={
            isDenied
              ? 'Wingcue uses the camera only to scan the host’s QR code. Allow it in Settings, or type the code.'
              : 'Type the code and PIN from the host’s Share screen.'
          }
        >
          {isDenied && (
            <Button label="Open settings" onPress={camera.openSettings} />
          )}
          <Button
            label="Enter code manually"
            icon={Keyboard}
            variant="secondary"
            onPress={onEnterManually}
          />
        </EmptyState>
      </Card>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <camera.QrScanner
            style={StyleSheet.absoluteFill}
            onScan={handleScan}
          />
        )}
        <View style={styles.target} />
      </View>
      {sawOtherCode ? (
        <Banner
          icon={ScanLine}
          title="That isn’t a Wingcue code"
          message="Scan the one on the host’s Share screen."
        />
      ) : (
        <AppText tone="textSecondary" align="center">
          Point at the QR code on the host’s Share screen.
        </AppText>
      )}
    </>
  );
};
