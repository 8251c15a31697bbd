import { formatDisplays, hasLowBattery, type Device } from './device';

type DisplayCondition =
  | 'none'
  | 'unknown'
  | 'offline'
  | 'stale'
  | 'lowBattery'
  | 'background'
  | 'online';

export type DisplaySummary = {
  condition: DisplayCondition;
  /** The displays in that condition: a name, or "2 displays". */
  subject: string;
  /** The lowest level among them, or null if none reports one. */
  batteryPercent: number | null;
};

/** Most urgent first. */
const CONDITION_TESTS: [DisplayCondition, (display: Device) => boolean][] = [
  ['unknown', ({ status }) => status === 'unknown'],
  ['stale', ({ status }) => status === 'stale'],
  ['offline', ({ status }) => status === 'offline'],
  ['lowBattery', hasLowBattery],
  ['background', ({ background }) => background],
  ['online', ({ status }) => status === 'online'],
];

const findLowestBattery = (displays: Device[]) => {
  const lowestPercent = Math.min(
    ...displays.map(({ batteryPercent }) => batteryPercent ?? Infinity),
  );
  return lowestPercent === Infinity ? null : lowestPercent;
};

/** The most urgent condition that any of `displays` is in. */
export const summarizeDisplays = (displays: Device[]): DisplaySummary => {
  const [condition, isInCondition] = CONDITION_TESTS.find(([, test]) =>
    displays.some(test),
  ) ?? ['none', () => false];
  const affectedDisplays = displays.filter(isInCondition);
  return {
    condition,
    subject: formatDisplays(affectedDisplays),
    batteryPercent: findLowestBattery(affectedDisplays),
  };
};
