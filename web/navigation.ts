import type { JoinLink } from '../src/domain/input/joinLink';
import { DENIAL_MESSAGES } from '../src/domain/session/labels';
import { isFinalStatus } from '../src/realtime/status';
import { createScope } from './browser/scope';
import { keepScreenAwake } from './browser/wakeLock';
import {
  showJoinFormScreen,
  type JoinFormValues,
} from './screens/joinFormScreen';
import { showSleepHint } from './screens/sleepHint';
import { showStageScreen } from './screens/stageScreen';
import { showStatusScreen } from './screens/statusScreen';
import {
  startDisplaySession,
  type DisplaySession,
} from './session/displaySession';
import { reportHealth } from './session/health';
import {
  assignTabIdentity,
  createMembership,
  createRetryMembership,
} from './session/membership';
import {
  readMembership,
  removeMembership,
  type Membership,
} from './storage/memberships';
import { readPinWaitSeconds, recordPinFailure } from './storage/pinAttempts';

export const openJoinForm = (values: JoinFormValues = {}) =>
  showJoinFormScreen(values, joinWithLink);

export const joinWithLink = (link: JoinLink) => {
  const { code, pin, displayKey } = link;
  const stored = readMembership(code);
  if (stored?.resumeData.sessionToken) return openDisplay(stored);
  const canJoin = pin === null ? displayKey !== null : !readPinWaitSeconds();
  if (canJoin) openDisplay(createMembership(link));
  else openJoinForm({ code, pin: pin ?? '' });
};

/** Chooses what follows a session whose client has reached a final status. */
const handleFinalStatus = (session: DisplaySession) => {
  const { status, membership } = session;
  const { code } = membership;
  if (status.phase === 'replaced') {
    return openDisplay(assignTabIdentity(membership));
  }
  // A reload must not repeat a refused join, or undo a disconnection.
  removeMembership(membership);
  if (status.phase === 'denied' && status.reason === 'pin') {
    if (membership.pin !== null) recordPinFailure();
    return openJoinForm({ code, notice: DENIAL_MESSAGES.pin });
  }
  showStatusScreen(code, {
    onRetry: () => openDisplay(createRetryMembership(session)),
    onCancel: () => openJoinForm(),
  })(status);
};

/** Joins or resumes, and shows the stage as soon as there is a state. */
export const openDisplay = (membership: Membership) => {
  const scope = createScope();
  let updateStage: (() => void) | undefined;
  let updateStatus: ReturnType<typeof showStatusScreen> | undefined;
  let isKeepingAwake = false;

  const leaveSession = () => {
    session.client.leave();
    scope.dispose();
    removeMembership(session.membership);
    openJoinForm();
  };

  const updateScreen = () => {
    const { state, status } = session;
    if (isFinalStatus(status)) {
      scope.dispose();
      return handleFinalStatus(session);
    }
    if (state) {
      updateStage ??= showStageScreen(session, leaveSession);
      updateStage();
    } else {
      updateStatus ??= showStatusScreen(membership.code, {
        onCancel: leaveSession,
      });
      updateStatus(status);
    }
    // Deferred, so that a refused join does not set `sleepHintSeen`.
    if (!isKeepingAwake && (state || status.phase === 'waitingForHost')) {
      isKeepingAwake = true;
      keepScreenAwake(scope, () => showSleepHint(scope));
    }
  };

  const session = startDisplaySession(membership, updateScreen);
  reportHealth(session.client, scope);
  updateScreen();
};
