import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useScaledWidth';
import { AppText, LIMITED_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

type ScreenHeaderProps = {
  title: string;
  /** Text, or nested AppText elements. */
  subtitle?: ReactNode;
  onBack?(): void;
  right?: ReactNode;
};

const singleLineProps = {
  numberOfLines: 1,
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
};

export const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  right,
}: ScreenHeaderProps) => {
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View style={styles.text}>
        <AppText
          variant="section"
          role="heading"
          {...singleLineProps}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            tone="textSecondary"
            {...singleLineProps}
            // It can hold the PIN, which must not be truncated.
            adjustsFontSizeToFit
            style={isNarrow && styles.narrowSubtitle}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 44,
  },
  text: { flex: 1 },
  narrowTitle: { fontSize: 17 },
  narrowSubtitle: { fontSize: 12 },
});
