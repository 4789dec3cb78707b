import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from './types';

export const nativeHaptics: Haptics = {
  playSnap: () => void selectionAsync(),
  playContact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
