import type { LinkService } from '../../src/services/types';
import { createEmitter } from './emitter';

export const createFakeLinks = () => {
  const incomingUrls = createEmitter<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;

  const service: LinkService = {
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrls.subscribe,
    openUrl: async url => void openedUrls.push(url),
  };
  return {
    ...service,
    openedUrls,
    /** Sets the link of a cold start. Call it before the app mounts. */
    setInitialUrl(url: string | null) {
      initialUrl = url;
    },
    /** Delivers a link to the running app. */
    receiveUrl: incomingUrls.emit,
  };
};
