import { cloneTemplate, getPart } from '../browser/dom';
import type { Scope } from '../browser/scope';
import { storedSleepHintSeen } from '../storage/preferences';

const HINT_DURATION_MS = 12_000;

/** Tells the user, once in this browser, that the screen may go to sleep. */
export const showSleepHint = (scope: Scope) => {
  if (storedSleepHintSeen.read()) return;
  storedSleepHintSeen.write(true);
  const hint = cloneTemplate('sleep-hint');
  const removeHint = () => hint.remove();
  getPart(hint, 'dismiss').onclick = removeHint;
  scope.createTimeout(removeHint)(HINT_DURATION_MS);
  scope.addCleanup(removeHint);
  document.body.append(hint);
};
