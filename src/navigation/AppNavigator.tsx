import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ControllerScreen } from '../screens/Controller/ControllerScreen';
import { ControllerStageScreen } from '../screens/ControllerStage/ControllerStageScreen';
import { CreateSessionScreen } from '../screens/CreateSession/CreateSessionScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { JoinScreen } from '../screens/Join/JoinScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LegalDocumentScreen } from '../screens/Legal/LegalDocumentScreen';
import { ReportScreen } from '../screens/Rundown/ReportScreen';
import { RundownScreen } from '../screens/Rundown/RundownScreen';
import { RundownImportScreen } from '../screens/Rundown/RundownImportScreen';
import { SavedRundownsScreen } from '../screens/Rundown/SavedRundownsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShareSessionScreen } from '../screens/ShareSession/ShareSessionScreen';
import { StageDisplayScreen } from '../screens/StageDisplay/StageDisplayScreen';
import { StyleScreen } from '../screens/Style/StyleScreen';
import { SupportScreen } from '../screens/Support/SupportScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import { SessionGate } from './SessionGate';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere goes back, which a slipped tap could trigger.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

// An edge swipe must not close the stage.
const stageOptions = {
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  animation: 'fade',
} as const;

export const AppNavigator = () => (
  <Stack.Navigator screenOptions={screenOptions}>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="CreateSession" component={CreateSessionScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
    <Stack.Screen name="Upgrade" component={UpgradeScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Group
      screenLayout={({ children }) => (
        <SessionGate role="controller">{children}</SessionGate>
      )}
    >
      <Stack.Screen name="Controller" component={ControllerScreen} />
      <Stack.Screen
        name="ControllerStage"
        component={ControllerStageScreen}
        options={stageOptions}
      />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ShareSession" component={ShareSessionScreen} />
      <Stack.Screen name="Style" component={StyleScreen} />
      <Stack.Screen name="Rundown" component={RundownScreen} />
      <Stack.Screen name="RundownImport" component={RundownImportScreen} />
      <Stack.Screen name="SavedRundowns" component={SavedRundownsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
    </Stack.Group>
    <Stack.Screen
      name="StageDisplay"
      component={StageDisplayScreen}
      options={stageOptions}
      layout={({ children }) => (
        <SessionGate role="display">{children}</SessionGate>
      )}
    />
  </Stack.Navigator>
);
