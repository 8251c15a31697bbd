import type { ClockFormat } from '../session/types';

/** This device's UTC offset at `now`, and its locale's hour cycle. */
export const getDeviceClockFormat = (now: number): ClockFormat => ({
  utcOffsetMinutes: 0 - new Date(now).getTimezoneOffset(),
  hour12:
    new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
      .hour12 ?? false,
});
