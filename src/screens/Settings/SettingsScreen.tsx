import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import Pointer from 'lucide-react-native/icons/pointer';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {
  ListRow,
  Screen,
  SelectRow,
  SettingsRow,
  SettingsSection,
  SwitchRow,
} from '../../components/Common';
import { CueSection } from '../../components/Devices/CueSection';
import { DefaultNameRow } from '../../components/Settings/DefaultNameRow';
import { useOwnsPro } from '../../hooks/useOwnsPro';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import {
  updateSettings,
  type Settings,
} from '../../redux/slices/settingsSlice';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const LINK_MODE_OPTIONS = [
  {
    value: 'app',
    label: 'App',
    description: 'Join as a display or a controller.',
  },
  {
    value: 'browser',
    label: 'Browser',
    description: 'Show the read-only display in your browser.',
  },
] as const;

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const settings = useAppSelector(root => root.settings);
  const ownsPro = useOwnsPro();

  const bindSetting = <Name extends keyof Settings>(name: Name) => ({
    value: settings[name],
    onChange: (value: Settings[Name]) =>
      dispatch(updateSettings({ [name]: value })),
  });

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <ListRow
        icon={Sparkles}
        title="Wingcue Pro"
        subtitle={
          ownsPro ? 'You have Pro' : 'More devices, colours and presets'
        }
        onPress={() => navigation.navigate('Upgrade')}
      />
      <SettingsSection title="This device">
        <DefaultNameRow />
        <SelectRow
          icon={SunMoon}
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          {...bindSetting('appearance')}
        />
        <SelectRow
          icon={Link}
          title="Open links in"
          options={LINK_MODE_OPTIONS}
          {...bindSetting('linkMode')}
        />
        <SwitchRow icon={Pointer} title="Haptics" {...bindSetting('haptics')} />
        <SwitchRow
          icon={Sun}
          title="Keep screen awake"
          {...bindSetting('keepAwake')}
        />
      </SettingsSection>
      <CueSection />
      <SettingsSection title="About">
        <SettingsRow
          icon={LifeBuoy}
          title="Contact support"
          onPress={() => navigation.navigate('Support')}
        />
        <SettingsRow
          icon={Scale}
          title="Legal"
          onPress={() => navigation.navigate('Legal')}
        />
        <SettingsRow icon={Info} title="Version" value={device.appVersion} />
      </SettingsSection>
    </Screen>
  );
};
