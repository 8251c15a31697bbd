import { SECOND_MS } from '../time';

/**
 * A flash starts with an active phase, so even a restarted one has a whole phase:
 * the rate cannot reach the photosensitivity limit of 3 a second.
 */
const FLASH_PHASE_MS = 400;
/** Three active phases, with two inactive ones between them. */
const FLASH_DURATION_MS = 5 * FLASH_PHASE_MS;
const IDENTIFY_DURATION_MS = 3 * SECOND_MS;

type SignalReading = { isActive: boolean; nextChangeAt: number | null };

/** Alternates every `phaseMs`, for `durationMs` from `startAt`. */
const readSignal = (
  startAt: number | null,
  now: number | null,
  durationMs: number,
  phaseMs: number,
): SignalReading => {
  if (startAt === null || now === null || now >= startAt + durationMs) {
    return { isActive: false, nextChangeAt: null };
  }
  if (now < startAt) return { isActive: false, nextChangeAt: startAt };
  const phaseIndex = Math.floor((now - startAt) / phaseMs);
  return {
    isActive: phaseIndex % 2 === 0,
    nextChangeAt: startAt + (phaseIndex + 1) * phaseMs,
  };
};

export const readFlash = (
  flashAt: number | null,
  now: number | null,
  reduceMotion: boolean,
) =>
  readSignal(
    flashAt,
    now,
    FLASH_DURATION_MS,
    reduceMotion ? FLASH_DURATION_MS : FLASH_PHASE_MS,
  );

export const readIdentify = (identifyAt: number | null, now: number | null) =>
  readSignal(identifyAt, now, IDENTIFY_DURATION_MS, IDENTIFY_DURATION_MS);
