import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Monitor from 'lucide-react-native/icons/monitor';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Screen,
  SettingsRow,
  SettingsSection,
} from '../../components/Common';
import { useOwnsPro } from '../../hooks/useOwnsPro';
import { useIsNarrow } from '../../hooks/useScaledWidth';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/types';
import { PurchaseFooter } from './PurchaseFooter';
import { createStyles } from './UpgradeScreen.styles';

const BENEFITS = [
  {
    icon: Monitor,
    title: 'More than 1 display',
    subtitle: 'Up to 10 devices in a session',
  },
  {
    icon: Users,
    title: 'More than 1 controller',
    subtitle: 'Bring the whole crew',
  },
  {
    icon: Palette,
    title: 'Custom colours',
    subtitle: 'Match the room or the event',
  },
  {
    icon: Bookmark,
    title: 'Saved style presets',
    subtitle: 'Built-in looks, and your own',
  },
];

const OFFER = {
  Icon: Sparkles,
  title: 'One purchase, every show',
  message:
    'No subscription. One controller with Pro unlocks the whole session.',
};
const CONFIRMATION = {
  Icon: BadgeCheck,
  title: 'You have Pro',
  message: 'Thank you. It’s on in every session that you control.',
};

export const UpgradeScreen = ({ navigation }: ScreenProps<'Upgrade'>) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const ownsPro = useOwnsPro();
  const { Icon, title, message } = ownsPro ? CONFIRMATION : OFFER;

  return (
    <Screen
      title="Wingcue Pro"
      onBack={navigation.goBack}
      footer={
        ownsPro ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <PurchaseFooter />
        )
      }
    >
      <Card variant="feature">
        {!isNarrow && (
          <View style={styles.badge}>
            <Icon color={colors.onPrimary} size={26} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="section" tone="onPrimaryContainer" role="heading">
            {title}
          </AppText>
          <AppText tone="onPrimaryContainer">{message}</AppText>
        </View>
      </Card>
      <SettingsSection
        title="What Pro adds"
        footnote="The timer, rundown, notes and browser display are free."
      >
        {BENEFITS.map(benefit => (
          <SettingsRow key={benefit.title} {...benefit} />
        ))}
      </SettingsSection>
    </Screen>
  );
};
