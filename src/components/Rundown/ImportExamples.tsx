import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../Common';

const EXAMPLES = [
  {
    source: 'A spreadsheet',
    example:
      'Copy the titles with their durations or start times, in any order.',
  },
  { source: 'A list', example: 'Welcome - 5 min\nKeynote - 1h15' },
  { source: 'A timetable', example: '9:00 Welcome\n9:05 - 10:20 Keynote' },
  { source: 'A set list', example: 'One title a line. Each one counts up.' },
];

export const ImportExamples = () => (
  <Card overline="What you can paste" style={styles.card}>
    {EXAMPLES.map(({ source, example }) => (
      <View key={source} accessible>
        <AppText variant="labelSmall">{source}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {example}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 12 },
});
