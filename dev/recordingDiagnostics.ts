import type { Diagnostics, DiagnosticsEvent } from '@/services/diagnostics/types';

export function createRecordingDiagnostics(): Diagnostics & { events: DiagnosticsEvent[] } {
  const events: DiagnosticsEvent[] = [];
  return {
    events,
    send: async (event) => void events.push(event),
    clear: async () => void events.splice(0),
  };
}
