import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { AppText, Button, Card } from '../Common';
import { createStyles } from './HeroCard.styles';

/** Below this window height, the buttons need the illustration's space. */
const MIN_ILLUSTRATED_HEIGHT = 640;

type HeroCardProps = { onCreate(): void; onJoin(): void };

export const HeroCard = ({ onCreate, onJoin }: HeroCardProps) => {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();

  return (
    <Card variant="feature">
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <View aria-hidden style={styles.stage}>
          <View style={styles.figures}>
            <AppText
              variant="numeral"
              allowFontScaling={false}
              style={styles.time}
            >
              5:00
            </AppText>
            <AppText
              variant="numeral"
              allowFontScaling={false}
              style={styles.page}
            >
              1 / 40
            </AppText>
          </View>
          <View style={styles.progress} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="section" tone="onPrimaryContainer">
          Run the stage from your phone
        </AppText>
        <AppText tone="onPrimaryContainer">
          Time, page and notes on any screen.
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button label="Create session" icon={Plus} onPress={onCreate} />
        <Button
          label="Join session"
          icon={ScanLine}
          variant="surface"
          onPress={onJoin}
        />
      </View>
    </Card>
  );
};
