import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { StageView, type StageViewProps } from './StageView';

type StagePreviewProps = Pick<
  StageViewProps,
  'state' | 'deviceId' | 'deviceName' | 'fixedTime'
>;

/** The stage in the shape of a phone on its side, as wide as its parent. */
export const StagePreview = (props: StagePreviewProps) => {
  const styles = useStyles(createStyles);

  return (
    <View testID="stage-preview" style={styles.frame}>
      <StageView {...props} style={StyleSheet.absoluteFill} />
    </View>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      aspectRatio: 844 / 390,
      overflow: 'hidden',
      borderRadius: radius.row,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
