import type { components } from '../../api/schema';

// The wire types, with each optional field filled in by parseSessionState.
type Schemas = components['schemas'];

export type Role = Schemas['Role'];
export type DenialReason = Schemas['DenialReason'];
export type StageLayout = Schemas['StageLayout'];
export type StageStyle = Schemas['StageStyle'];
export type SessionInfo = Schemas['SessionSection'];
export type Timer = Required<Schemas['TimerSection']>;
export type TimerMode = Timer['mode'];
export type Page = Schemas['PageSection'];
export type Notes = Required<Schemas['NotesSection']>;
export type AutoHideSeconds = Notes['autoHideSec'];
export type StageOptions = Required<Schemas['StageOptionsSection']>;
export type ClockFormat = Pick<StageOptions, 'utcOffsetMinutes' | 'hour12'>;
export type Logo = Required<Schemas['LogoSection']>;
export type DisplaySetup = Required<Schemas['DisplaySetup']>;
export type Segment = Required<Schemas['Segment']>;
export type SegmentRun = Schemas['SegmentRun'];
export type Progress = Required<Schemas['ProgressSection']>;
export type SectionVersion = Schemas['SectionVersion'];

/** A section is the unit of merging: concurrent changes to two both survive. */
export type Sections = {
  session: SessionInfo;
  timer: Timer;
  page: Page;
  notes: Notes;
  display: Schemas['DisplaySection'];
  stageOptions: StageOptions;
  logo: Logo;
  displaySetups: Record<string, DisplaySetup>;
  rundown: { segments: Segment[] };
  progress: Progress;
};

export type StateVersion = Pick<
  Schemas['SessionState'],
  'revision' | 'updatedBy'
>;

export type SessionState = StateVersion &
  Sections &
  Pick<Schemas['SessionState'], 'sectionVersions'>;

/**
 * An operator's command: the sections that it replaces, given the state and
 * the session time. Spread the old section, so that fields from a newer app
 * survive. A section equal to the old one does not count as a change.
 */
export type SessionChange = (
  state: SessionState,
  now: number,
) => Partial<Sections>;
