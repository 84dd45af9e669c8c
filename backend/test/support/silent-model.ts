import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A model server that keeps every request waiting, which holds a real server in mid-question. */
export async function silentModel() {
  const waiting: ServerResponse[] = [];
  const server = createServer((_request, response) => waiting.push(response)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    settings: {
      MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      MODEL_NAME: 'silent',
    },
    waiting,
    /** Fails those waiting, so that the built-in engine answers them. */
    giveUp: () => waiting.splice(0).forEach(response => response.writeHead(500).end()),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
