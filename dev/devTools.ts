import type { Plan } from '@/domain/plan/types';
import type { SqlConnection } from '@/services/storage/database';
import { readPlans } from '@/services/storage/readPlans';
import type { DevServices } from './createDevServices';

type DevTools = {
  services: DevServices;
  readSavedPlans(): Promise<Plan[]>;
  /** Sends the app to the background and back, and waits for the save that this starts. */
  simulateAppSwitch(): Promise<void>;
};

declare global {
  interface Window {
    tapewalk: DevTools;
  }
}

const POLL_INTERVAL_MS = 20;

function setPageVisibility(visibilityState: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function waitForIdleConnection(connection: SqlConnection): Promise<void> {
  do await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  while (await connection.isInTransactionAsync());
}

/** Lets end-to-end tests and the browser console script the stand-ins and read what is stored. */
export function exposeDevTools(services: DevServices): void {
  function getConnection(): SqlConnection {
    const { connection } = services.database;
    if (!connection) throw new Error('The app has not opened its database');
    return connection;
  }

  window.tapewalk = {
    services,
    async readSavedPlans() {
      await waitForIdleConnection(getConnection());
      return readPlans(getConnection());
    },
    async simulateAppSwitch() {
      setPageVisibility('hidden');
      await waitForIdleConnection(getConnection());
      setPageVisibility('visible');
    },
  };
}
