import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createRoot } from '@/app/createRoot';
import { createNativeServices } from '@/services/nativeServices';

void preventAutoHideAsync();
registerRootComponent(createRoot(createNativeServices()));
