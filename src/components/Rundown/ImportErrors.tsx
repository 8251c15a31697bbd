import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/rundown/labels';
import type { RundownError } from '../../domain/rundown/parseRundown';
import { AppText, Banner, Card, Chip } from '../Common';

type ImportErrorsProps = { errors: RundownError[] };

/** Keeps a wrong paste, where every row fails, from mounting a view for each. */
const MAX_SHOWN_ERROR_COUNT = 50;

export const ImportErrors = ({ errors }: ImportErrorsProps) => {
  const [firstError] = errors;
  if (!firstError) return null;
  if (firstError.row === null) {
    return (
      <Banner tone="error" icon={CircleAlert} title={firstError.message} />
    );
  }

  const hiddenErrors = errors.slice(MAX_SHOWN_ERROR_COUNT);
  return (
    <Card style={styles.card}>
      <AppText variant="overline" tone="error" role="alert">
        {formatCount(errors.length, 'row')} can’t be read
      </AppText>
      {errors.slice(0, MAX_SHOWN_ERROR_COUNT).map(({ row, text, message }) => (
        <View key={row} accessible style={styles.error}>
          <View style={styles.source}>
            <Chip tone="error" label={`Row ${row}`} />
            <AppText variant="labelSmall" numberOfLines={1} style={styles.text}>
              {text}
            </AppText>
          </View>
          <AppText variant="caption" tone="textSecondary">
            {message}
          </AppText>
        </View>
      ))}
      {hiddenErrors.length > 0 && (
        <AppText variant="caption" tone="textSecondary">
          Also unreadable: {hiddenErrors.length === 1 ? 'row' : 'rows'}{' '}
          {hiddenErrors.map(({ row }) => row).join(', ')}.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  error: { gap: 4 },
  source: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
