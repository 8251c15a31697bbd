import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { StyleSheet, View } from 'react-native';
import { isDisplay } from '../../domain/devices/device';
import { useDevices } from '../../hooks/useDevices';
import { BottomSheet, Button } from '../Common';
import { DeviceRow } from './DeviceRow';
import { LivePreview } from './LivePreview';

const DisplayList = () => (
  <View>
    {useDevices()
      .filter(isDisplay)
      .map(display => (
        <DeviceRow key={display.deviceId} device={display} />
      ))}
  </View>
);

type PreviewSheetProps = { visible: boolean; onClose(): void };

export const PreviewSheet = ({ visible, onClose }: PreviewSheetProps) => {
  const navigation = useNavigation();
  const openScreen = (name: 'ControllerStage' | 'Devices') => {
    onClose();
    navigation.navigate(name);
  };

  return (
    <BottomSheet
      visible={visible}
      title="Live preview"
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            label="Devices"
            icon={Settings2}
            variant="secondary"
            onPress={() => openScreen('Devices')}
            style={styles.action}
          />
          <Button
            label="Full screen"
            icon={Maximize}
            onPress={() => openScreen('ControllerStage')}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <LivePreview />
        <DisplayList />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
