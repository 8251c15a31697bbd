import { isDeepEqual } from '../domain/json';
import type { MessageOf, Sender, ServerMessage } from './messages';
import type { Timer, TimerGroup } from './timers';
import type { Peer } from './types';

const STALE_AFTER_MS = 15_000;
const OFFLINE_AFTER_MS = 45_000;

type Identity = Pick<Peer, 'deviceId' | 'name' | 'role'>;
type Entry = { peer: Peer; timer: Timer };

const createPeer = (identity: Identity): Peer => ({
  ...identity,
  status: 'online',
  version: null,
  batteryPercent: null,
  charging: false,
  background: false,
  poorConnection: false,
});

const readPresence = (presence: MessageOf<'presence'>): Partial<Peer> => {
  const { revision, updatedBy } = presence;
  const { batteryPercent, charging, background, poorConnection } = presence;
  const version = revision === 0 ? null : { revision, updatedBy };
  return { version, batteryPercent, charging, background, poorConnection };
};

/** The other devices, in the order in which they were first heard. */
export const createRoster = (
  timers: TimerGroup,
  onChange: (peers: Peer[]) => void,
) => {
  const entries = new Map<string, Entry>();
  const getPeers = () => Array.from(entries.values(), ({ peer }) => peer);

  const updatePeer = (entry: Entry, fields: Partial<Peer>) => {
    const peer = { ...entry.peer, ...fields };
    if (isDeepEqual(peer, entry.peer)) return;
    entry.peer = peer;
    onChange(getPeers());
  };

  const restartExpiry = (entry: Entry) =>
    entry.timer.start(() => {
      entry.timer.start(
        () => updatePeer(entry, { status: 'offline' }),
        OFFLINE_AFTER_MS - STALE_AFTER_MS,
      );
      updatePeer(entry, { status: 'stale' });
    }, STALE_AFTER_MS);

  const recordHeartbeat = (entry: Entry, fields?: Partial<Peer>) => {
    restartExpiry(entry);
    updatePeer(entry, { ...fields, status: 'online' });
  };

  const addPeer = (identity: Identity, fields?: Partial<Peer>) => {
    const knownEntry = entries.get(identity.deviceId);
    if (knownEntry) {
      return recordHeartbeat(knownEntry, { ...identity, ...fields });
    }
    const peer = { ...createPeer(identity), ...fields };
    const entry = { peer, timer: timers.createTimer() };
    entries.set(identity.deviceId, entry);
    restartExpiry(entry);
    onChange(getPeers());
  };

  const removePeer = (deviceId: string) => {
    entries.get(deviceId)?.timer.cancel();
    if (entries.delete(deviceId)) onChange(getPeers());
  };

  /** Any message is a heartbeat, but only one with a name adds a peer. */
  const recordMessage = (message: ServerMessage & Sender) => {
    const deviceId = message.senderId;
    if (message.type === 'leave') return removePeer(deviceId);
    if ('name' in message) {
      const { name, role } = message;
      const fields = message.type === 'presence' ? readPresence(message) : {};
      return addPeer({ deviceId, name, role }, fields);
    }
    const entry = entries.get(deviceId);
    if (entry) recordHeartbeat(entry);
  };

  return { getPeers, addPeer, removePeer, recordMessage };
};
