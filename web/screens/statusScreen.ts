import { isFinalStatus } from '../../src/realtime/status';
import type { ConnectionStatus } from '../../src/realtime/types';
import { cloneTemplate, getPart } from '../browser/dom';
import { bindFullscreenButton } from '../browser/fullscreen';
import { mountPage } from './mountScreen';
import { getStatusNotice, renderNotice, type Notice } from './notices';

const JOINING_NOTICE: Notice = {
  title: 'Joining',
  message: 'The stage will appear in a moment.',
};

type StatusActions = { onRetry?(): void; onCancel(): void };

/** Shown while there is no stage to draw. Returns its update function. */
export const showStatusScreen = (
  code: string,
  { onRetry, onCancel }: StatusActions,
) => {
  const card = cloneTemplate('status');
  const retryButton = getPart(card, 'retry');
  const fullscreenButton = getPart(card, 'fullscreen');
  getPart(card, 'code').textContent = code;
  getPart(card, 'cancel').onclick = onCancel;
  retryButton.onclick = onRetry ?? null;
  bindFullscreenButton(fullscreenButton, mountPage(card, { hasHero: false }));

  return (status: ConnectionStatus) => {
    const notice = getStatusNotice(status);
    const hasStopped = isFinalStatus(status);
    renderNotice(card, notice ?? JOINING_NOTICE);
    getPart(card, 'notice').dataset.testid = notice ? 'join-error' : 'joining';
    const pendingTone = notice ? 'warning' : 'neutral';
    getPart(card, 'tile').dataset.tone = hasStopped ? 'error' : pendingTone;
    getPart<SVGUseElement>(card, 'icon').href.baseVal = hasStopped
      ? '#icon-alert'
      : '#icon-hourglass';
    retryButton.hidden = !hasStopped;
    if (hasStopped) fullscreenButton.hidden = true;
  };
};
