import type { RootState } from '../rootReducer';

export const selectMembership = (root: RootState) => root.session.membership;

export const selectConnectionStatus = (root: RootState) => root.session.status;

export const selectPeers = (root: RootState) => root.session.peers;

/** A controller's actions are enabled only while this is true. */
export const selectIsOnline = (root: RootState) =>
  root.session.membership !== null && root.session.status.phase === 'online';

/** The membership of a session that has a state to show, or null. */
export const selectLiveMembership = ({ session }: RootState) =>
  session.state === null ? null : session.membership;

/** The status of a join that has not produced a state yet, or null. */
export const selectJoinStatus = ({ session }: RootState) =>
  session.membership !== null && session.state === null ? session.status : null;
