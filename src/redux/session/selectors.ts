import type { RootState } from '../rootReducer';

export const selectMembership = (root: RootState) => root.session.membership;

export const selectConnectionStatus = (root: RootState) => root.session.status;

export const selectPeers = (root: RootState) => root.session.peers;

/** A controller's actions are enabled only while this is true. */
export const selectIsOnline = (root: RootState) =>
  root.session.membership !== null && root.session.status.phase === 'online';
