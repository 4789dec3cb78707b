import { z } from 'zod';

/** An event is one of these names and nothing else, so it can carry no identifier and no plan content. */
export const diagnosticsEventSchema = z.object({
  name: z.enum([
    'appStarted',
    'screenCrashed',
    'saveFailed',
    'storageFull',
    'databaseUnreadable',
    'databaseTooNew',
  ]),
});

export type DiagnosticsEvent = z.infer<typeof diagnosticsEventSchema>;

export type Diagnostics = {
  /** Queues the event and tries to post the queue. Never rejects. */
  send(event: DiagnosticsEvent): Promise<void>;
  /** Drops every queued event. Never rejects. */
  clear(): Promise<void>;
};
