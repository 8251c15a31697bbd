import { getPart } from '../browser/dom';
import { bindFullscreenButton } from '../browser/fullscreen';
import type { Scope } from '../browser/scope';

const IDLE_TIMEOUT_MS = 4000;
const CONFIRMATION_TIMEOUT_MS = 10_000;
const ACTIVITY_EVENTS = ['mousemove', 'click', 'keydown', 'focusin'];
const BACK_GUARD_STATE = 'backGuard';

/** An extra history entry takes the Back button or edge swipe. */
const interceptBack = (scope: Scope, onBack: () => void) => {
  const pushGuardEntry = () => {
    if (history.state === BACK_GUARD_STATE) return;
    history.pushState(BACK_GUARD_STATE, '');
  };
  scope.addListener(window, 'popstate', () => {
    pushGuardEntry();
    onBack();
  });
  pushGuardEntry();
};

/** Shows the toolbar and the cursor while someone uses the display. */
export const bindStageControls = (
  root: HTMLElement,
  scope: Scope,
  onLeave: () => void,
) => {
  const confirmation = getPart(root, 'confirmation');

  const setConfirming = (isConfirming: boolean) => {
    confirmation.hidden = !isConfirming;
    getPart(root, 'toolbar').hidden = isConfirming;
  };

  const hideControls = () => {
    root.classList.add('is-idle');
    setConfirming(false);
    // Otherwise Enter would press a button that nobody can see.
    root.querySelector<HTMLElement>(':focus')?.blur();
  };
  const scheduleHide = scope.createTimeout(hideControls);

  const showControls = () => {
    root.classList.remove('is-idle');
    scheduleHide(
      confirmation.hidden ? IDLE_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS,
    );
  };

  for (const type of ACTIVITY_EVENTS) {
    scope.addListener(document, type, showControls);
  }
  scope.addListener(root, 'touchend', event => {
    // Suppresses the click, which could land on a hidden button.
    if (root.classList.contains('is-idle')) event.preventDefault();
    showControls();
  });
  interceptBack(scope, showControls);

  bindFullscreenButton(getPart(root, 'fullscreen'), scope);
  getPart(root, 'leave').onclick = () => {
    setConfirming(true);
    getPart(root, 'stay').focus();
  };
  getPart(root, 'stay').onclick = () => {
    setConfirming(false);
    getPart(root, 'leave').focus();
  };
  getPart(root, 'confirm-leave').onclick = onLeave;

  hideControls();
  return { showControls };
};
