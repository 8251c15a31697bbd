import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useScaledWidth';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, LIMITED_FONT_SCALE } from './AppText';
import { InlineAction, type Action } from './InlineAction';
import { colorsByStatusTone, type StatusTone } from './statusTones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  title: string;
  message?: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
};

export const Banner = ({
  title,
  message,
  tone = 'warning',
  icon: Icon,
  action,
  onDismiss,
  style,
}: BannerProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fill, content } = colorsByStatusTone[tone];
  const isNarrow = useIsNarrow();
  // Most banners are pinned, and must leave room for the screen's content.
  const textProps = {
    tone: content,
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  };
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      {Icon && !isNarrow && <Icon color={colors[content]} size={20} />}
      <View accessible role="alert" style={styles.text}>
        <AppText variant="labelSmall" {...textProps}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" {...textProps}>
            {message}
          </AppText>
        )}
      </View>
      {action && <InlineAction {...action} tone={content} />}
      {onDismiss && (
        <Touchable
          aria-label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        >
          <X color={colors[content]} size={18} />
        </Touchable>
      )}
    </View>
  );
};

const createStyles = ({ radius, sizes }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
      borderRadius: radius.input,
    },
    text: { flex: 1, gap: 1, paddingVertical: 10 },
    dismiss: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      marginLeft: -10,
      marginRight: -12,
    },
  });
