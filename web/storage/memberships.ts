import * as v from 'valibot';
import { CODE_PATTERN } from '../../src/domain/limits';
import { defineDocument } from './documents';

const optionalText = v.nullable(v.string());

const membershipSchema = v.object({
  code: v.pipe(v.string(), v.regex(CODE_PATTERN)),
  pin: optionalText,
  displayKey: optionalText,
  /** Set when this tab has an identity apart from the browser's. */
  tabSecret: optionalText,
  resumeData: v.object({
    sessionToken: optionalText,
    publicUrl: optionalText,
    clockOffsetMs: v.nullable(v.number()),
    signedState: v.nullable(
      v.object({ payload: v.string(), signature: v.string() }),
    ),
  }),
});

/** All that a display needs to join a session, or to resume it. */
export type Membership = v.InferOutput<typeof membershipSchema>;

// The tab's copy lets each tab reload into its own session and identity. The
// browser's copy survives a reboot.
const tabCopy = defineDocument('sessionStorage', 'session', membershipSchema);
const browserCopy = defineDocument('localStorage', 'session', membershipSchema);

/** Without `code`, returns the membership of any session. */
export const readMembership = (code?: string) =>
  [tabCopy.read(), browserCopy.read()].find(
    membership => membership && (!code || membership.code === code),
  ) ?? null;

export const writeMembership = (membership: Membership) => {
  tabCopy.write(membership);
  if (membership.tabSecret === null) browserCopy.write(membership);
};

export const removeMembership = ({ code, tabSecret }: Membership) => {
  tabCopy.write(null);
  if (tabSecret === null && browserCopy.read()?.code === code) {
    browserCopy.write(null);
  }
};
