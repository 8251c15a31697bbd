import type { DenialReason, Role, SessionInfo } from './types';

const FREE_SLOTS_PER_ROLE = 1;
const PRO_SLOT_COUNT = 10;

type SlotHolder = { deviceId: string; role: Role };

export type SlotCount = { usedCount: number; maxCount: number };

/** Free sessions count each role without the owner; Pro counts all devices. */
type SlotUsage =
  | ({ plan: 'free' } & Record<Role, SlotCount>)
  | { plan: 'pro'; devices: SlotCount };

type JoinRequest = SlotHolder & {
  resumed: boolean;
  pinHash?: string;
  displayKey?: string;
};

type AdmissionContext = {
  session: SessionInfo;
  expectedPinHash: string;
  isPinLockedOut: boolean;
  slotHolders: SlotHolder[];
  now: number;
};

export const hasPro = ({ proExpiresAt }: SessionInfo, now: number) =>
  proExpiresAt !== null && now < proExpiresAt;

/** The controller with `deviceId`, and each of its peers that is not offline. */
export const getSlotHolders = (
  deviceId: string,
  peers: (SlotHolder & { status: string })[],
): SlotHolder[] => [
  { deviceId, role: 'controller' },
  ...peers.filter(({ status }) => status !== 'offline'),
];

export const getSlotUsage = (
  session: SessionInfo,
  slotHolders: SlotHolder[],
  now: number,
): SlotUsage => {
  const nonOwners = slotHolders.filter(
    ({ deviceId }) => deviceId !== session.ownerId,
  );
  if (hasPro(session, now)) {
    // The owner is never denied, so its slot is reserved in its absence too.
    const usedCount = nonOwners.length + 1;
    return { plan: 'pro', devices: { usedCount, maxCount: PRO_SLOT_COUNT } };
  }
  const countSlots = (role: Role) => ({
    usedCount: nonOwners.filter(device => device.role === role).length,
    maxCount: FREE_SLOTS_PER_ROLE,
  });
  return {
    plan: 'free',
    display: countSlots('display'),
    controller: countSlots('controller'),
  };
};

export const holdsSlot = (device: SlotHolder, slotHolders: SlotHolder[]) =>
  slotHolders.some(
    ({ deviceId, role }) =>
      deviceId === device.deviceId && role === device.role,
  );

const hasFreeSlot = (
  join: JoinRequest,
  { session, slotHolders, now }: AdmissionContext,
) => {
  const others = slotHolders.filter(
    ({ deviceId }) => deviceId !== join.deviceId,
  );
  const usage = getSlotUsage(session, others, now);
  const slots = usage.plan === 'pro' ? usage.devices : usage[join.role];
  return slots.usedCount < slots.maxCount;
};

const checkCredential = (
  join: JoinRequest,
  { session, expectedPinHash, isPinLockedOut }: AdmissionContext,
): DenialReason | null => {
  if (session.joinLocked) return 'locked';
  if (join.pinHash === undefined) {
    const isValidKey =
      join.role === 'display' && join.displayKey === session.displayKey;
    return isValidKey ? null : 'pin';
  }
  if (isPinLockedOut) return 'locked';
  return join.pinHash === expectedPinHash ? null : 'pin';
};

/** Returns null if the device may join. */
export const findDenialReason = (
  join: JoinRequest,
  context: AdmissionContext,
): DenialReason | null => {
  if (join.deviceId === context.session.ownerId) {
    // Once admitted, the owner would share a mistyped PIN and deny the real one.
    const hasWrongPin =
      join.pinHash !== undefined && join.pinHash !== context.expectedPinHash;
    return hasWrongPin ? 'pin' : null;
  }
  const credentialDenial = join.resumed ? null : checkCredential(join, context);
  if (credentialDenial) return credentialDenial;
  return holdsSlot(join, context.slotHolders) || hasFreeSlot(join, context)
    ? null
    : 'limit';
};
