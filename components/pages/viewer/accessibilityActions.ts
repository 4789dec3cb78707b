import type { ViewProps } from 'react-native';

type AccessibilityAction = { label: string; run: () => void };

/** Returns the props that offer `actions` to a screen reader in place of a view's gestures. */
export function getAccessibilityActionProps(actions: AccessibilityAction[]): ViewProps {
  return {
    accessible: true,
    accessibilityActions: actions.map(({ label }, index) => ({ name: String(index), label })),
    onAccessibilityAction: ({ nativeEvent }) => actions[Number(nativeEvent.actionName)]?.run(),
  };
}
