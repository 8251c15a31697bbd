import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import { CloseCode, limits, SOCKET_PATH } from './constants';
import { RelayCore } from './core';

type WebSocketRelayOptions = {
  signingKey?: string;
  /** The relay listens on loopback, so all clients have one address. */
  socketsPerAddress?: number;
};

export type WebSocketRelay = { url: string; stop(): Promise<void> };

const readRequest = async (incoming: IncomingMessage, baseUrl: string) => {
  const body = await buffer(incoming);
  return new Request(`${baseUrl}${incoming.url}`, {
    method: incoming.method,
    headers: { Authorization: incoming.headers.authorization ?? '' },
    body: body.length > 0 ? body : undefined,
  });
};

const attachSocket = (core: RelayCore, socket: WebSocket) => {
  const connection = core.acceptConnection({
    send: frame => {
      if (socket.bufferedAmount > limits.queuedBytes) {
        socket.close(CloseCode.slowConsumer);
      } else {
        socket.send(frame);
      }
    },
    isCongested: () => socket.bufferedAmount >= limits.queuedBytes / 2,
    close: code => socket.close(code),
  });
  socket.on('message', (data, isBinary) => {
    if (isBinary) connection.close(CloseCode.invalidFrame);
    else core.handleFrame(connection, data.toString());
  });
  socket.on('close', () => connection.release());
  socket.on('error', () => connection.release());
};

/** Serves the in-memory relay over HTTP and WebSocket on a free loopback port. */
export const startWebSocketRelay = async ({
  signingKey,
  socketsPerAddress = limits.socketsPerAddress,
}: WebSocketRelayOptions = {}): Promise<WebSocketRelay> => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const core = new RelayCore(url, signingKey);

  server.on('request', async (incoming, outgoing) => {
    const request = await readRequest(incoming, url);
    const response = await core.httpApi.handleRequest(request);
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  });
  const socketServer: WebSocketServer = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    maxPayload: limits.payloadFrameBytes,
    verifyClient: (_, decide) =>
      decide(socketServer.clients.size < socketsPerAddress, 429),
  });
  socketServer.on('connection', socket => attachSocket(core, socket));

  return {
    url,
    stop: async () => {
      core.closeConnections();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};
