import type { SessionState } from '../../src/domain/session/types';
import { getStageContent } from '../../src/domain/stage/content';
import { layoutStage } from '../../src/domain/stage/layout';
import { getConnectionTag } from '../../src/realtime/connectionTag';
import type { Scope } from '../browser/scope';
import type { DisplaySession } from '../session/displaySession';
import { createSceneRenderer } from './sceneRenderer';

const measureStage = (root: HTMLElement) => {
  const style = getComputedStyle(root);
  return {
    size: { width: root.clientWidth, height: root.clientHeight },
    insets: {
      top: parseFloat(style.paddingTop),
      right: parseFloat(style.paddingRight),
      bottom: parseFloat(style.paddingBottom),
      left: parseFloat(style.paddingLeft),
    },
  };
};

/**
 * Keeps `root` showing the session, with one timeout for the next change of the
 * content. Returns the function to call when the session has changed.
 */
export const startLiveStage = (
  root: HTMLElement,
  session: DisplaySession,
  scope: Scope,
) => {
  const { client, deviceId, deviceName } = session;
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  let missingLogoId: string | null = null;
  let drawnState: SessionState | null = null;

  const renderScene = createSceneRenderer(root, logoId => {
    missingLogoId = logoId;
    drawStage();
  });

  const drawStage = () => {
    const { state, status } = session;
    if (!state) return;
    // Showing the logo again retries a failed download.
    if (!state.logo.visible) missingLogoId = null;
    const content = getStageContent({
      state,
      now: client.getSessionTime(),
      deviceId,
      deviceName,
      reduceMotion: reducedMotionQuery.matches,
      connectionTag: getConnectionTag(status),
      missingLogoId,
    });
    const { size, insets } = measureStage(root);
    renderScene(layoutStage(content, size, insets));
    document.body.classList.toggle('is-blank', content.isBlank);

    // Read again, so that the time spent drawing does not delay the next change.
    const now = client.getSessionTime();
    if (content.nextChangeAt !== null && now !== null) {
      scheduleDraw(content.nextChangeAt - now);
    }
    // A timeout set in an animation frame runs after that frame is painted.
    if (state !== drawnState) {
      requestAnimationFrame(() => setTimeout(client.reportDrawn));
    }
    drawnState = state;
  };

  const scheduleDraw = scope.createTimeout(drawStage);
  scope.addListener(window, 'resize', drawStage);
  // A hidden tab's timeouts run late.
  scope.addListener(document, 'visibilitychange', drawStage);
  scope.addCleanup(() => document.body.classList.remove('is-blank'));
  return drawStage;
};
