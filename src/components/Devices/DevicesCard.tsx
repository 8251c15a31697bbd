import { useNavigation } from '@react-navigation/native';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../hooks/useDevices';
import { Button, Card } from '../Common';
import { DeviceRow } from './DeviceRow';
import { PreviewSheet } from './PreviewSheet';

type DevicesCardProps = {
  /** False where the preview is on the screen already. */
  offersPreview: boolean;
};

export const DevicesCard = ({ offersPreview }: DevicesCardProps) => {
  const navigation = useNavigation();
  const devices = useDevices();
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  return (
    <Card overline="Devices" style={styles.card}>
      {devices.map(device => (
        <DeviceRow key={device.deviceId} device={device} />
      ))}
      <View style={styles.actions}>
        {offersPreview && (
          <Button
            label="Preview"
            aria-label="Live preview"
            icon={MonitorPlay}
            variant="tertiary"
            size="compact"
            onPress={() => setIsPreviewVisible(true)}
            style={styles.action}
          />
        )}
        <Button
          label="Manage"
          aria-label="Manage devices"
          icon={Settings2}
          variant="tertiary"
          size="compact"
          onPress={() => navigation.navigate('Devices')}
          style={styles.action}
        />
      </View>
      <PreviewSheet
        visible={isPreviewVisible}
        onClose={() => setIsPreviewVisible(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  action: { flexGrow: 1 },
});
