import {
  parseServerMessage,
  type ClientMessage,
  type ServerMessage,
} from './messages';
import type { Runtime } from './runtime';

const ABNORMAL_CLOSE_CODE = 1006;

export type RelaySocket = {
  /** Does nothing unless the socket is open. */
  send(message: ClientMessage): void;
  /** Closes the socket. The listener gets no further call. */
  abandon(): void;
};

type SocketListener = {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onClose(code: number): void;
};

export const openRelaySocket = (
  runtime: Pick<Runtime, 'openSocket'>,
  serverUrl: string,
  listener: SocketListener,
): RelaySocket => {
  const socket = runtime.openSocket(
    `${serverUrl.replace(/^http/, 'ws')}/v1/socket`,
  );
  let isOpen = false;

  socket.onopen = () => {
    isOpen = true;
    listener.onOpen();
  };
  socket.onmessage = ({ data }) => {
    const message = parseServerMessage(data);
    if (message) listener.onMessage(message);
  };
  socket.onclose = ({ code = ABNORMAL_CLOSE_CODE }) => {
    isOpen = false;
    listener.onClose(code);
  };
  // A close event follows each error, and `ws` throws an unhandled one.
  socket.onerror = () => {};

  return {
    send: message => {
      if (isOpen) socket.send(JSON.stringify(message));
    },
    abandon: () => {
      isOpen = false;
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
