import { HOUR_MS, SECOND_MS } from './time';

export const MIN_DURATION_MS = 5 * SECOND_MS;
export const MAX_DURATION_MS = 10 * HOUR_MS - SECOND_MS;
export const MAX_PAGE = 9999;
export const MIN_SCALE = 50;
export const MAX_SCALE = 200;
export const MAX_SEGMENT_COUNT = 200;
export const AUTO_HIDE_SECONDS = [0, 5, 10, 15, 30, 60] as const;

export const CODE_LENGTH = 6;
export const PIN_LENGTH = 4;
export const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;
/** 128 bits in hex: a display key or a logo id. */
export const RANDOM_KEY_PATTERN = /^[0-9a-f]{32}$/;

// Text lengths are in code points.
export const MAX_SESSION_NAME_LENGTH = 40;
export const MAX_DEVICE_NAME_LENGTH = 24;
export const MAX_NOTE_LENGTH = 280;
export const MAX_TITLE_LENGTH = 60;
export const MAX_SUPPORT_MESSAGE_LENGTH = 5000;

export const countCodePoints = (text: string) => Array.from(text).length;
