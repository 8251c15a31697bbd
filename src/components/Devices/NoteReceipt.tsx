import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useReceipt } from '../../hooks/useReceipt';
import { useTheme } from '../../hooks/useTheme';
import { AppText, LIMITED_FONT_SCALE } from '../Common';

const APPEARANCE_BY_KIND = {
  delivered: { icon: CheckCheck, tone: 'textSecondary' },
  pending: { icon: Clock, tone: 'textSecondary' },
  hidden: { icon: EyeOff, tone: 'warning' },
  missing: { icon: TriangleAlert, tone: 'warning' },
} as const;

export const NoteReceipt = () => {
  const { colors } = useTheme();
  const receipt = useReceipt();
  if (receipt === null) return null;
  const { icon: Icon, tone } = APPEARANCE_BY_KIND[receipt.kind];

  return (
    <View aria-live="polite" style={styles.receipt}>
      <Icon color={colors[tone]} size={14} style={styles.icon} />
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.text}
      >
        {receipt.text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  receipt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '75%',
  },
  icon: { flexShrink: 0 },
  // As tall as the card's overline, so that a receipt moves no control.
  text: { flexShrink: 1, lineHeight: 16 },
});
