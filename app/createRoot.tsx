import type { ComponentType } from 'react';
import type { Services } from '@/services/types';
import { App } from './App';

/** Returns the component that an entry point registers. */
export function createRoot(services: Services): ComponentType {
  return function Root() {
    return <App services={services} />;
  };
}
