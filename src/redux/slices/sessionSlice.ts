import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Role, SessionState } from '../../domain/session/types';
import type {
  ConnectionStatus,
  Peer,
  ResumeData,
  SessionEvent,
} from '../../realtime/types';

/** How this device takes part in a session. A controller always has the PIN. */
export type Membership = {
  code: string;
  pin: string | null;
  displayKey: string | null;
  role: Role;
  deviceName: string;
};

export type OperatorAlert = Extract<
  SessionEvent,
  { type: 'controllerJoined' | 'limitReached' }
>;

export type OpenedSession = {
  membership: Membership;
  state: SessionState | null;
  resumeData: ResumeData;
};

type SessionSliceState = {
  /** Null while no session is live. */
  membership: Membership | null;
  /** Outlives `membership`, so that screens can draw while they close. */
  state: SessionState | null;
  resumeData: ResumeData;
  status: ConnectionStatus;
  peers: Peer[];
  /** The latest of each type that the operator has not dismissed. */
  alerts: OperatorAlert[];
  isPinLockedOut: boolean;
  hasUndeliveredChange: boolean;
  /** The Controller's note field. It is here to outlive that screen. */
  noteDraft: string;
};

export const EMPTY_RESUME_DATA: ResumeData = {
  sessionToken: null,
  publicUrl: null,
  clockOffsetMs: null,
  signedState: null,
};

const initialState: SessionSliceState = {
  membership: null,
  state: null,
  resumeData: EMPTY_RESUME_DATA,
  status: { phase: 'connecting' },
  peers: [],
  alerts: [],
  isPinLockedOut: false,
  hasUndeliveredChange: false,
  noteDraft: '',
};

const excludeType = (alerts: OperatorAlert[], type: OperatorAlert['type']) =>
  alerts.filter(alert => alert.type !== type);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (session, { payload }: PayloadAction<OpenedSession>) => {
      // A new code keeps `createdAt`.
      const isSameSession =
        payload.state?.session.createdAt === session.state?.session.createdAt;
      const noteDraft = isSameSession ? session.noteDraft : '';
      return { ...initialState, ...payload, noteDraft };
    },
    sessionClosed: session => {
      session.membership = null;
    },
    stateChanged: (session, action: PayloadAction<SessionState>) => {
      session.state = action.payload;
    },
    statusChanged: (session, action: PayloadAction<ConnectionStatus>) => {
      session.status = action.payload;
    },
    peersChanged: (session, action: PayloadAction<Peer[]>) => {
      session.peers = action.payload;
    },
    resumeDataChanged: (session, action: PayloadAction<ResumeData>) => {
      session.resumeData = action.payload;
    },
    eventReceived: (
      session,
      { payload: event }: PayloadAction<SessionEvent>,
    ) => {
      switch (event.type) {
        case 'controllerJoined':
        case 'limitReached':
          session.alerts = [...excludeType(session.alerts, event.type), event];
          break;
        case 'pinLockoutChanged':
          session.isPinLockedOut = event.isLockedOut;
          break;
        case 'deliveryChanged':
          session.hasUndeliveredChange = event.hasUndeliveredChange;
          break;
      }
    },
    setNoteDraft: (session, action: PayloadAction<string>) => {
      session.noteDraft = action.payload;
    },
    dismissAlert: (session, action: PayloadAction<OperatorAlert['type']>) => {
      session.alerts = excludeType(session.alerts, action.payload);
    },
  },
});

export const { dismissAlert, setNoteDraft } = sessionSlice.actions;
