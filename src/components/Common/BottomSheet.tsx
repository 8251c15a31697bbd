import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';

type BottomSheetProps = {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Called by the Close button, Android Back and a tap outside the sheet. */
  onClose(): void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Mounted only while `visible`. */
  children: ReactNode;
};

export const BottomSheet = ({
  visible,
  title,
  subtitle,
  onClose,
  footer,
  children,
}: BottomSheetProps) =>
  visible && (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <View style={styles.header}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          right={
            <IconButton
              icon={X}
              label="Close"
              variant="tertiary"
              onPress={onClose}
            />
          }
        />
      </View>
      <FormScrollView fitsContent contentStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );

const styles = StyleSheet.create({
  header: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 8 },
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16 },
  footer: { gap: 8, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 12 },
});
