import { StyleSheet, View } from 'react-native';
import { formatCount, formatSummary } from '../../domain/rundown/labels';
import type { SegmentDraft } from '../../domain/rundown/types';
import { AppText } from '../Common';

type ImportSummaryProps = {
  segments: SegmentDraft[];
  skippedRows: { number: number; cells: string[] }[];
};

const MAX_SHOWN_ROW_COUNT = 12;

/** The preview's heading, and the rows that were not taken for segments. */
export const ImportSummary = ({
  segments,
  skippedRows,
}: ImportSummaryProps) => {
  const hiddenRowCount = skippedRows.length - MAX_SHOWN_ROW_COUNT;

  return (
    <View style={styles.summary}>
      <AppText variant="section" role="heading">
        {formatSummary(segments)}
      </AppText>
      {skippedRows.slice(0, MAX_SHOWN_ROW_COUNT).map(({ number, cells }) => (
        <AppText
          key={number}
          variant="caption"
          tone="textSecondary"
          numberOfLines={1}
        >
          Row {number} isn’t a segment: {cells.filter(Boolean).join(' · ')}
        </AppText>
      ))}
      {hiddenRowCount > 0 && (
        <AppText variant="caption" tone="textSecondary">
          And {formatCount(hiddenRowCount, 'more row')} like these
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ summary: { gap: 2, paddingTop: 4 } });
