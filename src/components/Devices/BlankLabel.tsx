import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../Common';

/** Covers the operator's view of a blank stage, which would look like a fault. */
export const BlankLabel = () => (
  <View style={[StyleSheet.absoluteFill, styles.cover]}>
    <Chip size="large" tone="warning" icon={EyeOff} label="Blank is on" />
  </View>
);

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
