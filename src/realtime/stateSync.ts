import {
  isNewerVersion,
  mergeStates,
  selectNewerState,
} from '../domain/session/merge';
import {
  decodePayload,
  encodePayload,
  fitsPayloadLimit,
} from '../domain/session/payload';
import type { Channel } from './channel';
import type { SessionContext } from './context';
import type { DeliveryTracker } from './deliveryTracker';
import type { MessageOf } from './messages';
import { FRAME_RATES } from './throttle';

export type StateSync = ReturnType<typeof createStateSync>;

/** Publishes and merges a controller's state over one socket. */
export const createStateSync = (
  { api, store, deviceName }: SessionContext,
  channel: Channel,
  delivery: DeliveryTracker,
) => {
  const publishState = channel.createThrottle(FRAME_RATES.state, () => {
    const state = store.getState();
    if (!state) return;
    channel.send({
      type: 'state',
      sequenceNumber: channel.watchdog.expectAck(delivery.createAckHandler()),
      payload: encodePayload(state),
    });
  });

  const mergeMessage = ({ type, payload }: MessageOf<'state' | 'snapshot'>) => {
    const local = store.getState();
    const received = decodePayload(payload, local);
    if (!received) return;
    if (!local) return store.setState(received);

    const winner = selectNewerState(local, received);
    const merged = mergeStates(local, received, api.deviceId);
    // Two edits can each fit the limit and exceed it together.
    if (merged !== winner && fitsPayloadLimit(merged)) {
      store.setState(merged);
      publishState();
    } else if (winner !== local) {
      store.setState(winner);
    } else if (type === 'snapshot' && isNewerVersion(local, received)) {
      channel.scheduleRepair(publishState);
    }
  };

  const sendSnapshot = (recipientId: string) => {
    const state = store.getState();
    if (!state) return;
    const payload = encodePayload(state);
    channel.send({ type: 'snapshot', recipientId, name: deviceName, payload });
  };

  return { publishState, mergeMessage, sendSnapshot };
};
