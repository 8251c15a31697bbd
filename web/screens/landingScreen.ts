import {
  formatJoinQuery,
  type JoinLink,
} from '../../src/domain/input/joinLink';
import { cloneTemplate, getPart } from '../browser/dom';
import { mountPage } from './mountScreen';

export const showLandingScreen = (link: JoinLink, onContinue: () => void) => {
  const card = cloneTemplate('landing');
  getPart(card, 'code').textContent = link.code;
  getPart(card, 'continue').onclick = onContinue;
  // Not a link: a browser shows the href, and so the PIN, on hover or focus.
  getPart(card, 'open-app').onclick = () =>
    location.assign(`wingcue://join?${formatJoinQuery(link)}`);
  getPart(card, 'explanation').textContent =
    link.pin === null
      ? 'A display-only link can’t take control.'
      : 'To run the show, use the app.';
  mountPage(card);
};
