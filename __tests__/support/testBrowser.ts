import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../../dev/browser/launchChromium';
import { openPhonePage } from '../../dev/browser/PhonePage';
import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
} from '../../dev/databases';

async function readPreviewUrl(devProcess: ChildProcessWithoutNullStreams) {
  let errorOutput = '';
  devProcess.stderr.on('data', chunk => (errorOutput += chunk));
  for await (const line of createInterface(devProcess.stdout)) {
    if (line.startsWith('Preview: ')) {
      return line.slice('Preview: '.length);
    }
  }
  throw new Error(
    `dev/main.ts exited before printing the preview URL: ${errorOutput}`,
  );
}

/** Runs what `npm run dev` runs, on a temporary seeded database, with a Chromium for a test file. */
export function setUpTestBrowser() {
  let databaseUrl: string;
  let devProcess: ChildProcessWithoutNullStreams;
  let previewUrl: string;
  let browser: Browser;
  jest.setTimeout(300_000);

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    // Test files run in parallel, and Vite's dependency cache cannot be shared between processes.
    const cacheName = `.vite-${path.basename(expect.getState().testPath!)}`;
    devProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        DATABASE_URL: databaseUrl,
        PORT: '0',
        PREVIEW_PORT: '0',
        PREVIEW_CACHE_DIRECTORY: path.resolve('node_modules', cacheName),
      },
    });
    previewUrl = await readPreviewUrl(devProcess);
    devProcess.stdout.resume();
    browser = await launchChromium();
  });

  afterAll(async () => {
    await browser?.close();
    if (devProcess?.kill('SIGKILL')) {
      await once(devProcess, 'exit');
    }
    await dropTemporaryDatabase(databaseUrl);
  });

  return {
    openPhone: (width?: number) => openPhonePage(browser, previewUrl, width),
  };
}
