import {
  getSlotHolders,
  getSlotUsage,
  type SlotCount,
} from '../domain/session/admission';
import { selectPeers } from '../redux/session/selectors';
import { useDeviceId } from './useDeviceId';
import { useAppSelector } from './useRedux';
import { useSessionClock } from './useSessionClock';
import { useSessionState } from './useSessionState';

const formatSlots = ({ usedCount, maxCount }: SlotCount, noun: string) =>
  `${usedCount} of ${maxCount} ${noun}`;

/** The slots in use, such as "1 of 1 displays · 0 of 1 extra controllers". */
export const useSlotSummary = () => {
  const session = useSessionState(state => state.session);
  const peers = useAppSelector(selectPeers);
  const slotHolders = getSlotHolders(useDeviceId(), peers);
  const now = useSessionClock()() ?? 0;
  const usage = getSlotUsage(session, slotHolders, now);

  return usage.plan === 'pro'
    ? formatSlots(usage.devices, 'devices')
    : `${formatSlots(usage.display, 'displays')} · ${formatSlots(usage.controller, 'extra controllers')}`;
};
