import { registerRootComponent } from 'expo';
import { createRoot } from '@/app/createRoot';
import { createDevServices } from './createDevServices';
import { exposeDevTools } from './devTools';
import { installWebPolyfills } from './installWebPolyfills';

installWebPolyfills();

const services = createDevServices(new URLSearchParams(window.location.search));
exposeDevTools(services);
registerRootComponent(createRoot(services));
