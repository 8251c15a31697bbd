import { cloneTemplate, getPart } from '../browser/dom';
import type { DisplaySession } from '../session/displaySession';
import { startLiveStage } from '../stage/liveStage';
import { bindStageControls } from '../stage/stageControls';
import { startStageCues } from '../stage/stageCues';
import { mountScreen } from './mountScreen';

/** Returns the function to call when the session has changed. */
export const showStageScreen = (
  session: DisplaySession,
  onLeave: () => void,
) => {
  const root = cloneTemplate('display');
  const scope = mountScreen(root);
  const { showControls } = bindStageControls(root, scope, onLeave);
  // A first join points out the toolbar. A reload in mid-show must not.
  const isFirstJoin = session.membership.resumeData.signedState === null;
  if (isFirstJoin && !session.state?.display.blank) showControls();
  const drawStage = startLiveStage(getPart(root, 'stage'), session, scope);
  const checkCues = startStageCues(root, session, scope);
  return () => {
    drawStage();
    checkCues();
  };
};
