import { buildState, NOW } from '../../../test/support/sessionState';
import { findDenialReason, getSlotUsage, hasPro } from './admission';

const { session: freeSession } = buildState();
const proSession = { ...freeSession, proExpiresAt: NOW + 1 };
const lockedSession = { ...freeSession, joinLocked: true };
const owner = { deviceId: 'owner', role: 'controller' };
const operator = { deviceId: 'operator', role: 'controller' };
const keyJoin = { pinHash: undefined, displayKey: freeSession.displayKey };
const resumedJoin = { pinHash: undefined, resumed: true };

const buildDisplays = length =>
  Array.from({ length }, (_, index) => ({
    deviceId: `display-${index}`,
    role: 'display',
  }));

const oneDisplay = { slotHolders: [owner, ...buildDisplays(1)] };

const decideJoin = (join, context) =>
  findDenialReason(
    {
      deviceId: 'new',
      role: 'display',
      resumed: false,
      pinHash: 'right',
      ...join,
    },
    {
      session: freeSession,
      expectedPinHash: 'right',
      isPinLockedOut: false,
      slotHolders: [owner],
      now: NOW,
      ...context,
    },
  );

describe('findDenialReason', () => {
  test.each([
    ['the right PIN', {}, {}],
    ['the display key', keyJoin, {}],
    ['the display key during a PIN lockout', keyJoin, { isPinLockedOut: true }],
    ['a resumed join while locked', resumedJoin, { session: lockedSession }],
    ['a controller beside a display', { role: 'controller' }, oneDisplay],
    ['a device that holds a slot', { deviceId: 'display-0' }, oneDisplay],
    ['the owner while locked', owner, { session: lockedSession }],
    [
      'a tenth device with Pro',
      {},
      { session: proSession, slotHolders: [owner, ...buildDisplays(8)] },
    ],
  ])('accepts %s', (_, join, context) => {
    expect(decideJoin(join, context)).toBeNull();
  });

  test.each([
    ['a wrong PIN', 'pin', { pinHash: 'wrong' }, {}],
    ['a wrong PIN in a full session', 'pin', { pinHash: 'wrong' }, oneDisplay],
    ['a wrong PIN from the owner', 'pin', { ...owner, pinHash: 'wrong' }, {}],
    ['a wrong key', 'pin', { ...keyJoin, displayKey: 'wrong' }, {}],
    [
      'a controller with the key',
      'pin',
      { ...keyJoin, role: 'controller' },
      {},
    ],
    ['a PIN during a lockout', 'locked', {}, { isPinLockedOut: true }],
    ['the key while locked', 'locked', keyJoin, { session: lockedSession }],
    ['a second display', 'limit', {}, oneDisplay],
    ['a second display that resumes', 'limit', resumedJoin, oneDisplay],
    [
      'a switch to a full role',
      'limit',
      { deviceId: 'operator' },
      { slotHolders: [operator, ...buildDisplays(1)] },
    ],
    [
      "the absent owner's Pro slot",
      'limit',
      {},
      { session: proSession, slotHolders: [operator, ...buildDisplays(8)] },
    ],
  ])('denies %s with %s', (_, reason, join, context) => {
    expect(decideJoin(join, context)).toBe(reason);
  });
});

test('Pro ends at proExpiresAt', () => {
  expect(hasPro(proSession, NOW)).toBe(true);
  expect(hasPro(proSession, NOW + 1)).toBe(false);
});

describe('getSlotUsage', () => {
  test('counts each role without the owner in a free session', () => {
    expect(getSlotUsage(freeSession, oneDisplay.slotHolders, NOW)).toEqual({
      plan: 'free',
      display: { usedCount: 1, maxCount: 1 },
      controller: { usedCount: 0, maxCount: 1 },
    });
  });

  test('counts every device with Pro', () => {
    expect(getSlotUsage(proSession, oneDisplay.slotHolders, NOW)).toEqual({
      plan: 'pro',
      devices: { usedCount: 2, maxCount: 10 },
    });
  });
});
