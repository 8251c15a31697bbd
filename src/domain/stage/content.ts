import { DEFAULT_DISPLAY_SETUP } from '../changes/stageChanges';
import { modulo } from '../math';
import { isNoteVisible } from '../session/notes';
import type {
  Notes,
  Page,
  SessionState,
  StageLayout,
  StageStyle,
} from '../session/types';
import { MINUTE_MS } from '../time';
import { formatTimeOfDay } from '../timer/format';
import { readTimer, type TimerReading } from '../timer/readTimer';
import { createPalette, type StagePalette } from './palette';
import { readFlash, readIdentify } from './signals';

export type StageInput = {
  state: SessionState;
  /** The session time, or null until a clock offset is known. */
  now: number | null;
  /** Selects the per-display set-up. Null for a preview of the session. */
  deviceId: string | null;
  /** What Identify shows, unless a controller has renamed this display. */
  deviceName: string;
  reduceMotion: boolean;
  /** Null while the connection is good. */
  connectionTag: string | null;
  /** A logo that failed to load. The stage shows its content instead. */
  missingLogoId: string | null;
};

export type StageMessage = {
  id: 'stage-notes' | 'stage-identify';
  text: string;
  isHighlighted: boolean;
};

export type StageContent = Pick<StageStyle, 'scale' | 'weight'> & {
  layout: StageLayout;
  palette: StagePalette;
  isBlank: boolean;
  isMirrored: boolean;
  /** When set, the logo replaces all but the connection tag. */
  logoId: string | null;
  timer: TimerReading | null;
  page: Page | null;
  message: StageMessage | null;
  title: string | null;
  nextTitle: string | null;
  wallClock: string | null;
  connectionTag: string | null;
  /** The session time at which to read again, or null if nothing is due. */
  nextChangeAt: number | null;
};

const UNKNOWN_TIME: TimerReading = {
  status: 'running',
  text: '-:--',
  tone: 'normal',
  remainingFraction: null,
  nextChangeAt: null,
};

const readStageTimer = (
  { timer, stageOptions }: SessionState,
  now: number | null,
) => {
  if (!stageOptions.showTimer) return null;
  const needsClock = timer.status === 'running' || timer.mode === 'clock';
  return now === null && needsClock
    ? UNKNOWN_TIME
    : readTimer(timer, now ?? 0, stageOptions);
};

const readWallClock = ({ stageOptions }: SessionState, now: number | null) =>
  stageOptions.showWallClock && now !== null
    ? {
        text: formatTimeOfDay(now, stageOptions),
        nextChangeAt: now + MINUTE_MS - modulo(now, MINUTE_MS),
      }
    : null;

/** Without a clock, a note that hides itself may have expired already. */
const isNoteOnStage = (notes: Notes, now: number | null) =>
  isNoteVisible(notes, now ?? Infinity);

const getTitles = ({ rundown, progress, stageOptions }: SessionState) => {
  const { segments } = rundown;
  const index = segments.findIndex(
    ({ id }) => id === progress.currentSegmentId,
  );
  const nextSegment = stageOptions.showNextTitle ? segments[index + 1] : null;
  return {
    title: segments[index]?.title ?? null,
    nextTitle: nextSegment ? `Next: ${nextSegment.title}` : null,
  };
};

const findEarliest = (instants: (number | null | undefined)[]) => {
  const earliest = Math.min(...instants.map(instant => instant ?? Infinity));
  return earliest === Infinity ? null : earliest;
};

export const getStageContent = (input: StageInput): StageContent => {
  const { state, now, deviceId } = input;
  const { notes, logo, display } = state;
  const setup =
    (deviceId === null ? null : state.displaySetups[deviceId]) ??
    DEFAULT_DISPLAY_SETUP;
  const timer = readStageTimer(state, now);
  const wallClock = readWallClock(state, now);
  const flash = readFlash(notes.flashAt, now, input.reduceMotion);
  const identify = readIdentify(setup.identifyAt, now);
  const hasNote = isNoteOnStage(notes, now);

  const note: StageMessage | null = hasNote
    ? { id: 'stage-notes', text: notes.text, isHighlighted: flash.isActive }
    : null;
  const name = setup.name ?? input.deviceName;
  const showsLogo =
    logo.visible && logo.id !== input.missingLogoId && !identify.isActive;

  return {
    layout: setup.layout ?? display.style.layout,
    scale: display.style.scale,
    weight: display.style.weight,
    palette: createPalette(display.style, timer?.tone ?? 'normal', {
      isPaused: timer?.status === 'paused',
      isInverted: flash.isActive && !isNoteOnStage(notes, notes.flashAt),
    }),
    isBlank: display.blank,
    isMirrored: setup.mirrored,
    logoId: showsLogo ? logo.id : null,
    timer,
    page: state.stageOptions.showPage ? state.page : null,
    message: identify.isActive
      ? { id: 'stage-identify', text: name, isHighlighted: true }
      : note,
    ...getTitles(state),
    wallClock: wallClock?.text ?? null,
    connectionTag: input.connectionTag,
    nextChangeAt: display.blank
      ? null
      : findEarliest([
          timer?.nextChangeAt,
          wallClock?.nextChangeAt,
          flash.nextChangeAt,
          identify.nextChangeAt,
          hasNote ? notes.hideAt : null,
        ]),
  };
};
