import { DAY_MS } from './time';

const CACHE_DURATION_MS = 7 * DAY_MS;

/** The store's last answer. */
export type Entitlement = { pro: boolean; checkedAt: number };

/** Until when Pro holds if the store stays unreachable. 0 without Pro. */
export const getProExpiry = ({ pro, checkedAt }: Entitlement) =>
  pro ? checkedAt + CACHE_DURATION_MS : 0;
