import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

type LoadingStateProps = { message: string };

export const LoadingState = ({ message }: LoadingStateProps) => {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText tone="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    marginVertical: 'auto',
    alignItems: 'center',
    gap: 12,
    padding: 24,
  },
});
