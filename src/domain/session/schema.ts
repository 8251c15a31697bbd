import * as v from 'valibot';
import {
  AUTO_HIDE_SECONDS,
  CODE_PATTERN,
  countCodePoints,
  MAX_DEVICE_NAME_LENGTH,
  MAX_DURATION_MS,
  MAX_NOTE_LENGTH,
  MAX_PAGE,
  MAX_SCALE,
  MAX_SEGMENT_COUNT,
  MAX_SESSION_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_DURATION_MS,
  MIN_SCALE,
  RANDOM_KEY_PATTERN,
} from '../limits';
import type { SessionState } from './types';

// Objects are loose, so that a controller republishes a newer app's fields.

const defineInteger = (minimum: number, maximum: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));

const defineText = (minLength: number, maxLength: number) =>
  v.pipe(
    v.string(),
    v.minLength(minLength),
    v.check(
      text => text.length <= maxLength || countCodePoints(text) <= maxLength,
    ),
  );

const integer = v.pipe(v.number(), v.safeInteger());
const duration = defineInteger(MIN_DURATION_MS, MAX_DURATION_MS);
const pageNumber = defineInteger(1, MAX_PAGE);
const color = v.pipe(v.string(), v.regex(/^#[0-9A-Fa-f]{6}$/));
const randomKey = v.pipe(v.string(), v.regex(RANDOM_KEY_PATTERN));
const layout = v.picklist(['timer', 'page', 'split']);

export const stageStyleSchema = v.looseObject({
  fg: color,
  bg: color,
  warn: color,
  overrun: color,
  scale: defineInteger(MIN_SCALE, MAX_SCALE),
  layout,
  weight: v.picklist(['regular', 'bold']),
});

export const segmentSchema = v.looseObject({
  id: defineText(1, 12),
  title: defineText(1, MAX_TITLE_LENGTH),
  durationMs: v.nullish(duration, null),
  firstPage: v.nullish(pageNumber, null),
  pageTotal: v.nullish(pageNumber, null),
});

const session = v.looseObject({
  code: v.pipe(v.string(), v.regex(CODE_PATTERN)),
  name: defineText(0, MAX_SESSION_NAME_LENGTH),
  createdAt: v.string(),
  ownerId: v.string(),
  displayKey: randomKey,
  proExpiresAt: v.nullable(integer),
  joinLocked: v.boolean(),
});

const timer = v.pipe(
  v.looseObject({
    durationMs: duration,
    status: v.picklist(['idle', 'running', 'paused']),
    endAt: v.nullable(integer),
    remainingAtPauseMs: integer,
    warnAtMs: defineInteger(0, MAX_DURATION_MS),
    mode: v.optional(
      v.picklist(['countdown', 'target', 'countUp', 'clock']),
      'countdown',
    ),
    stopAtZero: v.optional(v.boolean(), false),
  }),
  v.check(({ status, endAt }) => status !== 'running' || endAt !== null),
);

const notes = v.looseObject({
  text: defineText(0, MAX_NOTE_LENGTH),
  visible: v.boolean(),
  autoHideSec: v.picklist(AUTO_HIDE_SECONDS),
  hideAt: v.nullable(integer),
  shownAt: v.nullish(integer, null),
  flashAt: v.nullish(integer, null),
});

const stageOptions = v.looseObject({
  showTimer: v.optional(v.boolean(), true),
  showPage: v.optional(v.boolean(), true),
  showWallClock: v.optional(v.boolean(), false),
  showNextTitle: v.optional(v.boolean(), false),
  utcOffsetMinutes: v.optional(integer, 0),
  hour12: v.optional(v.boolean(), false),
});

const logo = v.looseObject({
  id: v.nullish(randomKey, null),
  visible: v.optional(v.boolean(), false),
});

const displaySetup = v.looseObject({
  name: v.nullish(defineText(1, MAX_DEVICE_NAME_LENGTH), null),
  layout: v.nullish(layout, null),
  mirrored: v.optional(v.boolean(), false),
  identifyAt: v.nullish(integer, null),
});

const rundown = v.looseObject({
  segments: v.optional(
    v.pipe(v.array(segmentSchema), v.maxLength(MAX_SEGMENT_COUNT)),
    [],
  ),
});

const progress = v.looseObject({
  currentSegmentId: v.nullish(v.string(), null),
  runs: v.optional(
    v.record(
      v.string(),
      v.looseObject({ startedAt: integer, endedAt: v.nullable(integer) }),
    ),
    {},
  ),
});

export const sessionStateSchema: v.GenericSchema<unknown, SessionState> =
  v.looseObject({
    revision: defineInteger(0, Number.MAX_SAFE_INTEGER),
    updatedBy: v.string(),
    session,
    timer,
    page: v.looseObject({ current: pageNumber, total: v.nullable(pageNumber) }),
    notes,
    display: v.looseObject({ blank: v.boolean(), style: stageStyleSchema }),
    stageOptions: v.optional(stageOptions, {}),
    logo: v.optional(logo, {}),
    displaySetups: v.optional(v.record(v.string(), displaySetup), {}),
    rundown: v.optional(rundown, {}),
    progress: v.optional(progress, {}),
    sectionVersions: v.record(
      v.string(),
      v.looseObject({ revision: integer, changedAt: integer }),
    ),
  });

const payloadSchema = v.pipe(v.string(), v.parseJson(), sessionStateSchema);

/** Returns null if `payload` is not the JSON of a valid session state. */
export const parseSessionState = (payload: string): SessionState | null => {
  const result = v.safeParse(payloadSchema, payload, { abortEarly: true });
  return result.success ? result.output : null;
};
