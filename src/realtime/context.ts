import { isDeepEqual } from '../domain/json';
import { createRoster } from './roster';
import { createSessionClock } from './sessionClock';
import { getNextStatus, type StatusEvent } from './status';
import { createTimerGroup } from './timers';
import type {
  ConnectionStatus,
  ResumeData,
  SessionClientOptions,
  SessionStore,
} from './types';

type LocalHealth = {
  isForeground: boolean;
  battery: { percent: number; charging: boolean } | null;
};

export type SessionContext = ReturnType<typeof createSessionContext>;

/** The parts of a client that outlive each socket. */
export const createSessionContext = (options: SessionClientOptions) => {
  const { runtime, api, code, deviceName } = options;
  const timers = createTimerGroup();
  const health: LocalHealth = { isForeground: true, battery: null };
  let { resumeData } = options;
  let status: ConnectionStatus = { phase: 'connecting' };
  // Null once disposed, which a store callback can do in the middle of a step.
  let owner: SessionStore | null = options.store;

  const store: Pick<SessionStore, 'getState' | 'setState' | 'handleEvent'> = {
    getState: () => owner?.getState() ?? null,
    setState: state => owner?.setState(state),
    handleEvent: event => owner?.handleEvent(event),
  };

  const updateResumeData = (fields: Partial<ResumeData>) => {
    const nextResumeData = { ...resumeData, ...fields };
    if (isDeepEqual(nextResumeData, resumeData)) return;
    resumeData = nextResumeData;
    owner?.setResumeData(resumeData);
  };

  const updateStatus = (event: StatusEvent) => {
    const nextStatus = getNextStatus(status, event);
    if (isDeepEqual(nextStatus, status)) return;
    status = nextStatus;
    owner?.setStatus(status);
  };

  return {
    runtime,
    api,
    code,
    deviceName,
    store,
    health,
    createTimer: timers.createTimer,
    roster: createRoster(timers, peers => owner?.setPeers(peers)),
    clock: createSessionClock({
      runtime,
      timer: timers.createTimer(),
      storedOffsetMs: resumeData.clockOffsetMs,
      onOffsetChange: clockOffsetMs => updateResumeData({ clockOffsetMs }),
    }),
    getResumeData: () => resumeData,
    updateResumeData,
    getStatus: () => status,
    updateStatus,
    isDisposed: () => owner === null,
    dispose: () => {
      owner = null;
      timers.dispose();
    },
  };
};
