import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../support/serverProcess';

const contentTypes: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

/** Serves `directory` on a free loopback port. */
export const serveDirectory = async (directory: string) => {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(
      directory,
      pathname === '/' ? 'index.html' : pathname,
    );
    try {
      const contents = await readFile(filePath);
      const contentType =
        contentTypes[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(contents);
    } catch {
      response.writeHead(404).end();
    }
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    close: () => void server.close(),
  };
};
