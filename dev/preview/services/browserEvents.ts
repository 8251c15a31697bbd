import type { KeyEvent } from '../../../src/services/types';
import type { FakeServices } from '../../fakes';

export const forwardBrowserEvents = ({
  hardwareKeys,
  lifecycle,
}: FakeServices): void => {
  const forwardKey = (event: KeyboardEvent, action: KeyEvent['action']) => {
    // On a phone, a focused text field takes the keys.
    if (document.activeElement?.matches('input, textarea, select')) return;
    hardwareKeys.emitKeyEvent({ key: event.code, action });
  };
  document.addEventListener('keydown', event => forwardKey(event, 'down'));
  document.addEventListener('keyup', event => forwardKey(event, 'up'));

  document.addEventListener('visibilitychange', () =>
    lifecycle.setForeground(!document.hidden),
  );
  window.addEventListener('online', () => lifecycle.changeNetwork());
  window.addEventListener('offline', () => lifecycle.changeNetwork());
};
