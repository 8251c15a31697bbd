import { cloneTemplate, getPart } from '../browser/dom';
import type { Scope } from '../browser/scope';
import { storedSleepHintSeen } from '../storage/preferences';

const HINT_DURATION_MS = 12_000;

/** Tells the user, once in this browser, that the screen may go to sleep. */
export const showSleepHint = (scope: Scope) => {
  if (storedSleepHintSeen.read()) return;
  const hint = cloneTemplate('sleep-hint');
  const removeHint = () => hint.remove();
  getPart(hint, 'dismiss').onclick = removeHint;
  scope.createTimeout(removeHint)(HINT_DURATION_MS);
  scope.addCleanup(removeHint);
  document.body.append(hint);
  // A blank stage hides the hint, which then waits for the next load.
  storedSleepHintSeen.write(hint.clientHeight > 0);
};
