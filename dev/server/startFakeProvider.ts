import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createProviderApp } from './createProviderApp';
import { API_BASE_PATH } from './http/context';
import { createProviderControls, type ProviderControls } from './providerControls';

const HOSTNAME = '127.0.0.1';

export interface FakeProvider extends ProviderControls {
  /** Ends in `/client/v4`. */
  readonly baseUrl: string;
  close: () => Promise<void>;
}

/** Starts the fake provider on loopback. `port` defaults to a free one. */
export async function startFakeProvider({
  port = 0,
}: { port?: number } = {}): Promise<FakeProvider> {
  const controls = createProviderControls();
  // The app under test shares this process, so the global Request and Response stay untouched.
  const handleRequest = getRequestListener(createProviderApp(controls).fetch, {
    overrideGlobalObjects: false,
  });
  const server = createServer((request, response) => void handleRequest(request, response));
  // Closing an idle connection races with a client that reuses it, which then sees ECONNRESET.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, HOSTNAME), 'listening');
  const address = server.address() as AddressInfo;

  return Object.assign(controls, {
    baseUrl: `http://${HOSTNAME}:${address.port}${API_BASE_PATH}`,
    async close(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  });
}
