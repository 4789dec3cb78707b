import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:http';
import path from 'node:path';
import serveHandler from 'serve-handler';

const PREVIEW_PORT = 8097;
const PREVIEW_DIRECTORY = path.resolve('dev/dist');

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export function runExpo(projectRoot: string, commandArguments: string[]): void {
  execFileSync('npx', ['expo', ...commandArguments, projectRoot], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Makes a production build of the dev entry and serves it at `PREVIEW_URL`. */
export async function startPreviewServer(): Promise<Server> {
  runExpo('dev', ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY]);
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(server.listen(PREVIEW_PORT, 'localhost'), 'listening');
  return server;
}
