import type { Haptics } from '@/services/haptics/types';

export function createFakeHaptics(): Haptics & { snapCount: number; contactCount: number } {
  const haptics = {
    snapCount: 0,
    contactCount: 0,
    playSnap: () => void haptics.snapCount++,
    playContact: () => void haptics.contactCount++,
  };
  return haptics;
}
