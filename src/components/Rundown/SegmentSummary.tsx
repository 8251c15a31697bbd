import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { clamp } from '../../domain/math';
import { formatPages } from '../../domain/rundown/labels';
import type { SegmentDraft } from '../../domain/rundown/types';
import { formatDuration } from '../../domain/timer/format';
import { useHasLargeText } from '../../hooks/useScaledWidth';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { useTimerReading } from '../../hooks/useTimerReading';
import { AppText, LIMITED_FONT_SCALE } from '../Common';

export type SegmentStatus = 'upcoming' | 'next' | 'now' | 'done' | 'skipped';

type SegmentSummaryProps = SegmentDraft & {
  index: number;
  status?: SegmentStatus;
  actualMs?: number | null;
};

const TITLE_LINE_HEIGHT = 20;
const CAPTION_LINE_HEIGHT = 17;

/** The height of a summary with two title lines, at the system text size. */
export const useSummaryHeight = () => {
  const { fontScale } = useWindowDimensions();
  const textHeight = 2 * TITLE_LINE_HEIGHT + CAPTION_LINE_HEIGHT;
  return Math.ceil(textHeight * clamp(fontScale, 1, 2));
};

export const describeSegment = (props: SegmentSummaryProps) => {
  const { status = 'upcoming', actualMs = null, durationMs } = props;
  if (status === 'skipped') return 'Skipped';
  if (status === 'done') return `Done in ${formatDuration(actualMs ?? 0)}`;
  return [
    { now: 'Now', next: 'Next', upcoming: null }[status],
    durationMs === null ? 'Counts up' : null,
    formatPages(props),
  ]
    .filter(Boolean)
    .join(' · ');
};

/** A component of its own, so that a tick renders only these digits. */
const TimerText = () => useTimerReading()?.text;

/** A segment's number, title, details and duration, for a parent row. */
export const SegmentSummary = (props: SegmentSummaryProps) => {
  const { index, title, durationMs, status = 'upcoming' } = props;
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const isNow = status === 'now';
  const isPast = status === 'done' || status === 'skipped';
  const tone = isPast ? 'textSecondary' : 'text';
  const details = describeSegment(props);
  const accentTone = isNow ? 'onPrimaryContainer' : 'primary';

  return (
    <>
      {!hasLargeText && (
        <View
          style={[styles.badge, isNow && styles.now, isPast && styles.past]}
        >
          {status === 'done' ? (
            <Check color={colors.textSecondary} size={18} />
          ) : (
            <AppText
              variant="numeral"
              tone={isNow ? 'onPrimary' : isPast ? tone : 'onPrimaryContainer'}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.number}
            >
              {index + 1}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.text}>
        <AppText
          variant="label"
          tone={tone}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {details !== '' && (
          <AppText
            variant="caption"
            tone={isNow || status === 'next' ? accentTone : 'textSecondary'}
            numberOfLines={1}
          >
            {details}
          </AppText>
        )}
      </View>
      {(isNow || durationMs !== null) && (
        <AppText
          variant="numeral"
          tone={tone}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.duration}
        >
          {isNow ? <TimerText /> : formatDuration(durationMs ?? 0)}
        </AppText>
      )}
    </>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 36,
      height: 36,
      borderRadius: 12,
      backgroundColor: colors.primaryContainer,
    },
    now: { backgroundColor: colors.primary },
    past: { backgroundColor: colors.disabledFill },
    number: { fontSize: 17 },
    text: { flex: 1 },
    title: { fontSize: 15, lineHeight: TITLE_LINE_HEIGHT },
    duration: { fontSize: 21 },
  });
