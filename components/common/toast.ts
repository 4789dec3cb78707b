import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { DURATIONS } from '@/constants/theme';
import type { RootState } from '@/services/redux/types';

export type ToastOptions = {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** Hides the toast while it returns true. */
  selectIsObsolete?: (state: RootState) => boolean;
};

export const TOAST_TYPE = 'notice';

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: TOAST_TYPE,
    props: options,
    visibilityTime: options.action ? DURATIONS.toastWithAction : DURATIONS.toast,
  });
}

export function hideToast(): void {
  Toast.hide();
}
