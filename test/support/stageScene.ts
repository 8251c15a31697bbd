import type { SessionChange, StageStyle } from '../../src/domain/session/types';
import {
  getStageContent,
  type StageInput,
} from '../../src/domain/stage/content';
import { layoutStage, NO_INSETS } from '../../src/domain/stage/layout';
import type { Insets, Size } from '../../src/domain/stage/scene';
import { applySections, buildState, NOW } from './sessionState';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

/** The content of a new session after `changes`, each applied at NOW. */
export const buildContent = (
  changes: SessionChange[],
  input: Partial<StageInput> = {},
) =>
  getStageContent({
    state: changes.reduce(
      (state, change) => applySections(state, change),
      buildState(),
    ),
    now: NOW,
    deviceId: 'lectern',
    deviceName: 'Lectern',
    reduceMotion: false,
    connectionTag: null,
    missingLogoId: null,
    ...input,
  });

export const buildScene = (
  changes: SessionChange[],
  {
    size = LANDSCAPE_PHONE,
    insets = NO_INSETS,
    ...input
  }: Partial<StageInput & { size: Size; insets: Insets }> = {},
) => {
  const scene = layoutStage(buildContent(changes, input), size, insets);
  return {
    ...scene,
    ids: scene.elements.map(({ id }) => id),
    getElement: (id: string) =>
      scene.elements.find(element => element.id === id),
  };
};

/** A rundown of `titles`, whose first segment is the current one. */
export const setTitles =
  (...titles: string[]): SessionChange =>
  state => ({
    rundown: {
      segments: titles.map((title, index) => ({
        id: String(index),
        title,
        durationMs: null,
        firstPage: null,
        pageTotal: null,
      })),
    },
    progress: { ...state.progress, currentSegmentId: '0' },
  });

export const editStyle =
  (fields: Partial<StageStyle>): SessionChange =>
  ({ display }) => ({
    display: { ...display, style: { ...display.style, ...fields } },
  });
