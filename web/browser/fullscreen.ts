import { getPart } from './dom';
import type { Scope } from './scope';

// Safari before 16.4 and Chrome before 71 have only the prefixed API.
declare global {
  interface Document {
    webkitFullscreenEnabled?: boolean;
    webkitFullscreenElement?: Element | null;
    webkitExitFullscreen(): void;
  }
  interface HTMLElement {
    webkitRequestFullscreen(): void;
  }
}

const isFullscreen = () =>
  Boolean(document.fullscreenElement ?? document.webkitFullscreenElement);

const toggleFullscreen = () => {
  const root = document.documentElement;
  if (document.fullscreenEnabled) {
    void (isFullscreen()
      ? document.exitFullscreen()
      : root.requestFullscreen());
  } else if (isFullscreen()) {
    document.webkitExitFullscreen();
  } else {
    root.webkitRequestFullscreen();
  }
};

/** Hides `button` where a page cannot fill the screen, as on an iPhone. */
export const bindFullscreenButton = (button: HTMLElement, scope: Scope) => {
  const updateLabel = () => {
    getPart(button, 'label').textContent = isFullscreen()
      ? 'Exit full screen'
      : 'Full screen';
  };
  button.hidden = !(
    document.fullscreenEnabled || document.webkitFullscreenEnabled
  );
  button.onclick = toggleFullscreen;
  scope.addListener(document, 'fullscreenchange', updateLabel);
  scope.addListener(document, 'webkitfullscreenchange', updateLabel);
  updateLabel();
};
