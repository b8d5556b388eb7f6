import type { Express } from 'express';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPurchaseVerifiers } from '../../../server/subscription/stores/createPurchaseVerifiers';
import { setUpTestServer } from '../testServer';

/** Writes a temporary file and returns its path. */
export type WriteFile = (name: string, content: string | Buffer) => string;

interface MockStore {
  app: Express;
  /** Returns the server settings that point at the mock's `url`. */
  buildEnvironment(url: string, writeFile: WriteFile): NodeJS.ProcessEnv;
}

/** Serves `mockStore` on a loopback port, and runs the test server with the real verifier for it. */
export function setUpStoreServer(mockStore: MockStore) {
  const purchaseVerifiers = {};
  const server = setUpTestServer({ purchaseVerifiers });
  const httpServer = createServer(mockStore.app);

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = httpServer.address() as AddressInfo;
    const directory = mkdtempSync(path.join(tmpdir(), 'gigtill-store-'));
    const environment = mockStore.buildEnvironment(
      `http://127.0.0.1:${port}`,
      (name, content) => {
        writeFileSync(path.join(directory, name), content);
        return path.join(directory, name);
      },
    );
    Object.assign(
      purchaseVerifiers,
      createPurchaseVerifiers(environment, server.clock.getNow),
    );
    rmSync(directory, { recursive: true });
  });
  afterAll(() => once(httpServer.close(), 'close'));

  return server;
}
