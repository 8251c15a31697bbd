import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../components/Common';
import {
  formatJoinQuery,
  parseJoinLink,
  type JoinLink,
} from '../domain/input/joinLink';
import { useAppSelector } from './useRedux';
import { useServices } from './useServices';

/** The join link that opened the app or arrived since, until it is cleared. */
export const useIncomingJoinLink = () => {
  const { links, serverUrl } = useServices();
  const linkMode = useAppSelector(root => root.settings.linkMode);
  const [link, setLink] = useState<JoinLink | null>(null);

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url === null) return;
    const parsedLink = parseJoinLink(url);
    if (parsedLink === null) {
      showToast({
        tone: 'error',
        message: 'That link is incomplete. Ask the host to send it again.',
      });
    } else if (linkMode === 'browser' && /^https?:/i.test(url)) {
      // The app does not claim /display, so the browser cannot send it back.
      // The custom scheme is the page's "Open in app", and always stays here.
      links
        .openUrl(`${serverUrl}/display?${formatJoinQuery(parsedLink)}`)
        .catch(() => setLink(parsedLink));
    } else {
      setLink(parsedLink);
    }
  });

  useEffect(() => {
    void links.getInitialUrl().then(url => handleUrl(url));
    return links.subscribe(url => handleUrl(url));
  }, [links]);

  return { link, clearLink: () => setLink(null) };
};
