import type { JoinLink } from '../../src/domain/input/joinLink';
import type { Membership } from '../storage/memberships';
import type { DisplaySession } from './displaySession';
import { generateSecret } from './identity';

export const createMembership = (link: JoinLink): Membership => ({
  ...link,
  tabSecret: null,
  resumeData: {
    sessionToken: null,
    publicUrl: null,
    clockOffsetMs: null,
    signedState: null,
  },
});

/** Keeps the state and clock offset. The token belongs to the old identity. */
export const assignTabIdentity = (membership: Membership): Membership => ({
  ...membership,
  tabSecret: generateSecret(),
  resumeData: { ...membership.resumeData, sessionToken: null },
});

/**
 * Keeps the identity and a credential, but not the state: after "New code" that
 * is an abandoned session's timer, which must not return to the stage.
 */
export const createRetryMembership = ({
  membership: { code, pin, displayKey, tabSecret },
  state,
}: DisplaySession): Membership => ({
  ...createMembership({
    code,
    pin,
    displayKey: state?.session.displayKey ?? displayKey,
  }),
  tabSecret,
});
