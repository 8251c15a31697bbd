import { normalizeTypedText } from '../../input/normalize';
import type { DurationUnit } from './parseDuration';
import { isTimeText } from './parseTimeOfDay';
import { getFilledCells, type ColumnRole, type Row } from './row';

/**
 * `label` is the title only if no column is `title`. The values of a `time`
 * column tell whether it holds start times or durations.
 */
type HeadingRole = ColumnRole | 'label' | 'time' | 'other';

const MAX_HEADING_LENGTH = 40;
const MAX_ROWS_ABOVE_HEADER = 10;
export const MAX_TITLE_ROW_COUNT = 3;

// The first match wins.
const HEADING_PATTERNS: [HeadingRole, RegExp][] = [
  ['firstPage', /^((first|start|starting|from) )?(page|slide)( (no|number))?$/],
  [
    'pageTotal',
    /^((total|number of|no of|last) (pages?|slides?)|(pages?|slides?) (total|count)|pages|slides)$/,
  ],
  [
    'duration',
    /^((planned|est|estimated|segment|total) )?(duration|dur|length|run ?time|running time)( in)?( \w+)?$|^(planned|allotted|mins?|minutes|secs?|seconds|hours|dauer|minuten|durée|duree|duración|duracion|durata|duur|duração|längd|varighet|kesto|czas trwania|how long)$|^time (allowed|allotted|allocated|limit|(in )?(mins?|minutes|secs?|seconds))$/,
  ],
  [
    'start',
    /^((planned|scheduled|time) )?(start|starts|begin|begins|from)( ?(time|at))?$|^(beginn|von|uhrzeit|début|debut|heure|inicio|hora|clock)$/,
  ],
  [
    'end',
    /^((planned|scheduled|time) )?(end|ends|finish|stop|until|to)( ?(time|at))?$|^(ende|bis|fin)$/,
  ],
  [
    'time',
    /^(times?|timings?|when|time ?slot|zeit|temps|tiempo|tijd|tid|czas|時間)$/,
  ],
  [
    'title',
    /^((segment|session|item|song|talk|event|cue) )?title$|^(segment|session|item|song|talk|event|cue) name$|^(titel|titre|título|titulo|titolo|tytuł)$/,
  ],
  [
    'label',
    /^(segments?|sessions?|(agenda |programme |program )?items?|songs?|topics?|activity|talk|event|what|subject|element|scene|act|piece|track|cue|name|description|agenda|programm?e?|programm?punkt|thema|項目)$/,
  ],
  [
    'other',
    /^(#|no|nr|number|id|order|speakers?|presenters?|who|lead|leader|host|owner|artist|notes?|comments?|details|room|location|stage|date|day|type|key|bpm|tempo|capo|hymn|ccli|marks|points|capacity|seats|year|actual|started|ended|difference)( \w+)?$/,
  ],
];

const normalizeHeading = (cell: string) =>
  normalizeTypedText(cell)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase();

export const readDurationUnit = (heading: string): DurationUnit | undefined => {
  const text = normalizeHeading(heading).replace(/_/g, ' ');
  if (/\bh+:mm?\b/.test(text)) return 'hoursAndMinutes';
  if (/\bmm?:ss?\b/.test(text)) return 'minutesAndSeconds';
  if (/\b(m|mins?|minute[sn]?)\b/.test(text)) return 'minutes';
  if (/\b(s|secs?|seconds?)\b/.test(text)) return 'seconds';
  return /\b(h|hrs?|hours?)\b/.test(text) ? 'hours' : undefined;
};

export const readHeadingRole = (cell: string): HeadingRole | undefined => {
  if (cell.length > MAX_HEADING_LENGTH) return undefined;
  const name = normalizeHeading(cell)
    .replace(/[([].*/, '')
    .replace(/[\s_.:*/-]+/g, ' ')
    .trim();
  const role = HEADING_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
  if (role !== 'time') return role;
  // Times of day are also written as "h:mm".
  const unit = readDurationUnit(cell);
  return unit === undefined || unit === 'hoursAndMinutes' ? role : 'duration';
};

/** Two known headings, or a known one for times beside an unknown one. */
export const isHeader = (cells: string[]) => {
  if (cells.length < 2) return false;
  const roles = cells.map(readHeadingRole).filter(role => role !== undefined);
  const isRecognized =
    roles.length >= 2 ||
    roles.some(role => ['title', 'duration', 'time'].includes(role));
  return isRecognized && !cells.some(isTimeText);
};

const TIMING_ROLES: (HeadingRole | undefined)[] = ['duration', 'start', 'time'];

/**
 * The header's index in `rows`, or -1. A segment such as "Talk, Host" reads
 * like a header with no time column, so that kind must be near the top.
 */
export const findHeaderIndex = (rows: Row[]) => {
  const topRows = rows.slice(0, MAX_ROWS_ABOVE_HEADER + 1).map(getFilledCells);
  const timingHeaderIndex = topRows.findIndex(
    cells =>
      isHeader(cells) &&
      cells.some(cell => TIMING_ROLES.includes(readHeadingRole(cell))),
  );
  if (timingHeaderIndex >= 0) return timingHeaderIndex;
  const index = topRows.findIndex(cells => cells.length > 1);
  return index <= MAX_TITLE_ROW_COUNT && isHeader(topRows[index] ?? [])
    ? index
    : -1;
};
