import pLimit from 'p-limit';
import { z } from 'zod';
import { createStoredValue } from '../storage/storedValue';
import { diagnosticsEventSchema } from './types';
import type { Diagnostics, DiagnosticsEvent } from './types';

const MAX_QUEUE_LENGTH = 50;
const REQUEST_TIMEOUT_MS = 5000;

const storedQueue = createStoredValue('diagnosticsQueue', z.array(diagnosticsEventSchema), []);

async function postEvents(endpoint: string, events: DiagnosticsEvent[]): Promise<void> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    await fetch(endpoint, {
      method: 'POST',
      credentials: 'omit',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ events }),
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timeout);
  }
}

/** Without an `endpoint`, events stay in the bounded queue and no request is made. */
export function createQueuedDiagnostics(endpoint: string | undefined): Diagnostics {
  const enqueue = pLimit(1);

  /** Diagnostics must never surface an error, so a failed write or request drops its events. */
  async function runIgnoringFailure(task: () => Promise<void>): Promise<void> {
    await Promise.allSettled([enqueue(task)]);
  }

  async function sendEvent(event: DiagnosticsEvent): Promise<void> {
    const events = [...(await storedQueue.read()), event].slice(-MAX_QUEUE_LENGTH);
    await storedQueue.write(events);
    if (endpoint) await postEvents(endpoint, events).finally(storedQueue.remove);
  }

  return {
    send: (event) => runIgnoringFailure(() => sendEvent(event)),
    clear: () => runIgnoringFailure(storedQueue.remove),
  };
}
