import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

const MAX_SIZE = 300;

type JoinQrCodeProps = { url: string };

/** Dark on white in both themes: some scanners cannot read an inverted code. */
export const JoinQrCode = ({ url }: JoinQrCodeProps) => {
  const { fixedColors } = useTheme();
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();

  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the link"
      style={styles.quietZone}
    >
      <QRCode
        value={url}
        size={Math.round(Math.min(MAX_SIZE, width * 0.6, height * 0.28))}
        color={fixedColors.ink}
        backgroundColor={fixedColors.white}
      />
    </View>
  );
};

const createStyles = ({ fixedColors, radius, spacing }: Theme) =>
  StyleSheet.create({
    quietZone: {
      alignSelf: 'center',
      padding: spacing.lg,
      borderRadius: radius.input,
      backgroundColor: fixedColors.white,
    },
  });
