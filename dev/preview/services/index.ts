import type { Socket } from '../../../src/realtime/runtime';
import type { KeyValueStorage, Services } from '../../../src/services/types';
import { createFakeServices } from '../../fakes';
import { createFakeBilling } from '../../fakes/billing';
import { createFakeSecrets } from '../../fakes/storage';
import { forwardBrowserEvents } from './browserEvents';
import { DocumentView } from './DocumentView';
import { images } from './images';

const DEV_SERVER_PORT = 8080;

declare global {
  interface Window {
    /** The services with their fakes' controls, for tests and the console. */
    wingcueFakes: ReturnType<typeof createPreviewServices>;
  }
}

/** sessionStorage makes each tab a device that survives a reload. */
const storage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

/** Reads the `server` and `link` parameters of the page's URL. */
export const createPreviewServices = () => {
  const parameters = new URLSearchParams(location.search);
  const fakes = createFakeServices();
  fakes.links.setInitialUrl(parameters.get('link'));
  forwardBrowserEvents(fakes);

  return {
    ...fakes,
    serverUrl:
      parameters.get('server') ??
      `http://${location.hostname}:${DEV_SERVER_PORT}`,
    runtime: {
      getWallTime: () => Date.now(),
      getMonotonicTime: () => performance.now(),
      getRandomBytes: byteCount =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
      openSocket: url => new WebSocket(url) as Socket,
      fetch: request => fetch(request),
    },
    storage,
    secrets: createFakeSecrets(storage),
    billing: createFakeBilling(storage),
    sharing: {
      ...fakes.sharing,
      copyText: text => void navigator.clipboard.writeText(text),
      readClipboardText: () => navigator.clipboard.readText(),
    },
    links: {
      ...fakes.links,
      async openUrl(url) {
        await fakes.links.openUrl(url);
        window.open(url, '_blank', 'noopener');
      },
    },
    images,
    DocumentView,
  } satisfies Services;
};
