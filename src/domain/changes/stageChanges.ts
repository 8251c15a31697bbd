import type {
  DisplaySetup,
  Logo,
  SessionChange,
  StageOptions,
  StageStyle,
} from '../session/types';

export const DEFAULT_DISPLAY_SETUP: DisplaySetup = {
  name: null,
  layout: null,
  mirrored: false,
  identifyAt: null,
};

export const setBlank =
  (blank: boolean): SessionChange =>
  state => ({ display: { ...state.display, blank } });

export const setStyle =
  (style: StageStyle, warnAtMs: number): SessionChange =>
  ({ display, timer }) => ({
    display: { ...display, style: { ...display.style, ...style } },
    timer: { ...timer, warnAtMs },
  });

export const setStageOptions =
  (options: Partial<StageOptions>): SessionChange =>
  state => ({ stageOptions: { ...state.stageOptions, ...options } });

export const setLogo =
  (logo: Partial<Logo>): SessionChange =>
  state => ({ logo: { ...state.logo, ...logo } });

export const setDisplaySetup =
  (deviceId: string, setup: Partial<DisplaySetup>): SessionChange =>
  ({ displaySetups }) => ({
    displaySetups: {
      ...displaySetups,
      [deviceId]: {
        ...DEFAULT_DISPLAY_SETUP,
        ...displaySetups[deviceId],
        ...setup,
      },
    },
  });

export const identifyDisplay =
  (deviceId: string): SessionChange =>
  (state, now) =>
    setDisplaySetup(deviceId, { identifyAt: now })(state, now);
