import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getLogoUrl } from '../../api/logoUrl';
import type { Theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import { Banner } from '../Common';

type LogoPreviewProps = { logoId: string };

export const LogoPreview = ({ logoId }: LogoPreviewProps) => {
  const styles = useStyles(createStyles);
  const { serverUrl } = useServices();
  const backgroundColor = useSessionState(state => state.display.style.bg);
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <Banner
        icon={ImageOff}
        title="The logo didn’t load"
        message="Displays show the timer instead. If this goes on, replace it."
      />
    );
  }
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Image
        accessible
        role="img"
        aria-label="Event logo"
        source={{ uri: getLogoUrl(serverUrl, logoId) }}
        resizeMode="contain"
        onError={() => setIsMissing(true)}
        style={styles.image}
      />
    </View>
  );
};

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    frame: { padding: spacing.md, borderRadius: radius.input },
    image: { height: 96 },
  });
