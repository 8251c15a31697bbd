import { RelayCore } from './core';
import type { HttpApi } from './httpApi';
import { createLink, type Link, type LinkFaults } from './link';

export type InMemoryRelay = Pick<HttpApi, 'addRoute'> & {
  /** Links treat every other host as unreachable. */
  serverUrl: string;
  createLink(faults?: LinkFaults): Link;
  /** Closes every socket with 1012. Tokens and signatures stay valid. */
  restart(): void;
};

/** Uses only setTimeout and Date.now, so it works under fake timers. */
export const createInMemoryRelay = (
  serverUrl = 'https://wingcue.test',
): InMemoryRelay => {
  const core = new RelayCore(serverUrl);
  return {
    serverUrl,
    createLink: faults => createLink(core, serverUrl, faults),
    restart: () => core.closeConnections(),
    addRoute: (method, path, handler) =>
      core.httpApi.addRoute(method, path, handler),
  };
};
