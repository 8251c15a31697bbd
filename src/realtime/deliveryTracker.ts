import type { SessionContext } from './context';

/** Longer than a usual round trip, so that the mark does not flicker. */
const OVERDUE_AFTER_MS = 1000;

export type DeliveryTracker = ReturnType<typeof createDeliveryTracker>;

/** Tracks whether the relay has acknowledged this controller's last change. */
export const createDeliveryTracker = ({
  store,
  createTimer,
}: SessionContext) => {
  const timer = createTimer();
  let changeCount = 0;
  let deliveredCount = 0;
  let isOverdue = false;

  const isPending = () => deliveredCount < changeCount;

  const setOverdue = (hasUndeliveredChange: boolean) => {
    if (hasUndeliveredChange === isOverdue) return;
    isOverdue = hasUndeliveredChange;
    store.handleEvent({ type: 'deliveryChanged', hasUndeliveredChange });
  };

  const startOverdueTimer = () =>
    timer.start(() => setOverdue(true), OVERDUE_AFTER_MS);

  return {
    isPending,
    recordChange: () => {
      if (!isPending()) startOverdueTimer();
      changeCount += 1;
    },
    /** Returns the ack handler for a frame with every change made so far. */
    createAckHandler: () => {
      const sentCount = changeCount;
      return () => {
        deliveredCount = sentCount;
        if (isPending()) return startOverdueTimer();
        timer.cancel();
        setOverdue(false);
      };
    },
  };
};
