import type { Entitlements } from '@/services/entitlements/entitlements';

export const premiumEntitlements: Entitlements = { isPremium: async () => true };
