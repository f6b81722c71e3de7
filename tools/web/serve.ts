import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Fixed, because a browser keeps its data per address. */
export const DEFAULT_PORT = 4747;

export interface AppServer {
  url: string;
  close(): Promise<void>;
}

class PortTaken extends Error {
  constructor(port: number) {
    super(
      `Port ${port} is taken. If the player is already running, open http://127.0.0.1:${port}.\n` +
        'Otherwise stop the program that uses the port. --port N picks another, but the browser ' +
        'keeps a separate library for each address.',
    );
  }
}

/** Serves the files that `directory` holds now, and only those. Port 0 takes any free one. */
export async function serve(directory: string, port: number): Promise<AppServer> {
  const server = createServer(
    sirv(directory, {
      single: true,
      etag: true,
      setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? new PortTaken(port) : error;
    },
  );
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
