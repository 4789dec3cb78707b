import { storedSettings } from '../storage/settings';

export type Entitlements = { isPremium(): Promise<boolean> };

export const storedEntitlements: Entitlements = {
  isPremium: async () => (await storedSettings.read()).isPremium,
};
