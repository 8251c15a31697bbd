import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { InlineAction, type Action } from './InlineAction';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const SLIDE_ANIMATION = { type: 'timing', duration: 180 } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const iconByTone = { success: CircleCheck, error: CircleAlert, info: Info };

type ToastContent = {
  message: string;
  tone?: keyof typeof iconByTone;
  action?: Action;
};

/** Replaces the current toast. */
export const showToast = (content: ToastContent): void => {
  const needsResponse =
    content.action !== undefined || content.tone === 'error';
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
};

const ToastMessage = ({ message, tone = 'success', action }: ToastContent) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const Icon = iconByTone[tone];

  return (
    <View style={styles.toast}>
      <Icon
        color={tone === 'error' ? colors.inverseError : colors.inversePrimary}
        size={20}
        style={styles.icon}
      />
      <AppText
        role="status"
        variant="labelSmall"
        tone="onInverseSurface"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <InlineAction
          label={action.label}
          tone="inversePrimary"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

// The library keeps a hidden toast mounted, where a screen reader finds it.
const toastConfig: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

type ToastHostProps = { isAnimated: boolean };

/** Toasts appear at the top, where they cover no show control. */
export const ToastHost = ({ isAnimated }: ToastHostProps) => {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastConfig}
      type="message"
      topOffset={insets.top + spacing.sm}
      animationConfig={isAnimated ? SLIDE_ANIMATION : NO_ANIMATION}
    />
  );
};

const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      maxWidth: '90%',
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.floating,
    },
    icon: { flexShrink: 0 },
    message: { flexShrink: 1, paddingVertical: 15 },
  });
