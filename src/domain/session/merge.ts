import { isDeepEqual } from '../json';
import type {
  Sections,
  SectionVersion,
  SessionState,
  StateVersion,
} from './types';

const TIE_WINDOW_MS = 2000;

export const isNewerVersion = (version: StateVersion, other: StateVersion) =>
  version.revision === other.revision
    ? version.updatedBy > other.updatedBy
    : version.revision > other.revision;

/** `name` can be a section that only a newer app knows. */
const getSection = (state: Record<string, unknown>, name: string) =>
  state[name];

/** Returns `state` itself if `sections` alters nothing. */
export const stampChange = (
  state: SessionState,
  sections: Partial<Sections>,
  { deviceId, now }: { deviceId: string; now: number },
): SessionState => {
  const revision = state.revision + 1;
  const sectionVersions = { ...state.sectionVersions };
  const changedSections: Record<string, unknown> = {};
  for (const [name, section] of Object.entries(sections)) {
    if (isDeepEqual(section, getSection(state, name))) continue;
    const previousChangedAt = sectionVersions[name]?.changedAt ?? 0;
    const changedAt = Math.max(now, previousChangedAt + 1);
    changedSections[name] = section;
    sectionVersions[name] = { revision, changedAt };
  }
  if (Object.keys(changedSections).length === 0) return state;
  return {
    ...state,
    ...changedSections,
    revision,
    updatedBy: deviceId,
    sectionVersions,
  };
};

const isLaterStamp = (stamp: SectionVersion, other?: SectionVersion) => {
  if (!other) return true;
  const marginMs = stamp.revision === other.revision ? TIE_WINDOW_MS : 0;
  return stamp.changedAt > other.changedAt + marginMs;
};

export const selectNewerState = (
  local: SessionState,
  received: SessionState,
) => (isNewerVersion(received, local) ? received : local);

/**
 * Returns the newer state itself if it lacks nothing. Otherwise returns its
 * next revision, with the sections that changed later in the older state.
 */
export const mergeStates = (
  local: SessionState,
  received: SessionState,
  deviceId: string,
): SessionState => {
  const winner = selectNewerState(local, received);
  const loser = winner === local ? received : local;
  const sectionVersions = { ...winner.sectionVersions };
  const carriedSections: Record<string, unknown> = {};
  for (const [name, stamp] of Object.entries(loser.sectionVersions)) {
    if (!isLaterStamp(stamp, sectionVersions[name])) continue;
    carriedSections[name] = getSection(loser, name);
    sectionVersions[name] = stamp;
  }
  // An app that was killed before it stored a revision issues that revision
  // again. Only a new revision makes the holders of the first one replace it.
  const isVersionReused =
    !isNewerVersion(winner, loser) &&
    !isDeepEqual(winner.sectionVersions, loser.sectionVersions);
  if (Object.keys(carriedSections).length === 0 && !isVersionReused) {
    return winner;
  }
  return {
    ...winner,
    ...carriedSections,
    revision: winner.revision + 1,
    updatedBy: deviceId,
    sectionVersions,
  };
};

/** A change stamps a section with its revision, and a merge stamps none. */
export const isMergedState = ({ revision, sectionVersions }: SessionState) =>
  Object.values(sectionVersions).every(stamp => stamp.revision !== revision);
