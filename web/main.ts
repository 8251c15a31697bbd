import { parseJoinLink } from '../src/domain/input/joinLink';
import { moveFocusByArrowKey } from './browser/arrowKeys';
import { joinWithLink, openDisplay, openJoinForm } from './navigation';
import { showLandingScreen } from './screens/landingScreen';
import { INVALID_LINK_NOTICE } from './screens/notices';
import { readMembership } from './storage/memberships';

/** Clears the address bar. `query` stays in the history entry, for a reload. */
const replaceAddress = (query: string | null) =>
  history.replaceState({ query }, '', location.pathname);

const openLink = (query: string) => {
  const link = parseJoinLink(`/join${query}`);
  replaceAddress(null);
  if (!link) return openJoinForm({ notice: INVALID_LINK_NOTICE });

  const skipsLanding =
    new URLSearchParams(query).get('view') === 'display' ||
    location.pathname === '/display' ||
    // A kiosk opens its link again after each reboot.
    readMembership(link.code) !== null ||
    (link.pin === null && link.displayKey === null);
  if (skipsLanding) return joinWithLink(link);

  replaceAddress(query);
  showLandingScreen(link, () => {
    replaceAddress(null);
    joinWithLink(link);
  });
};

const openFirstScreen = () => {
  const query: string = location.search || history.state?.query || '';
  if (/[?&][cpk]=/.test(query)) return openLink(query);
  const membership = readMembership();
  if (membership) openDisplay(membership);
  else openJoinForm();
};

document.addEventListener('keydown', moveFocusByArrowKey);
openFirstScreen();
