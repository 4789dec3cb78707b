import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Android sends no `will` events. */
const EVENT_TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Points from the window's bottom edge to the top of the keyboard; 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${EVENT_TENSE}Show`, (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener(`keyboard${EVENT_TENSE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android's event leaves out the navigation bar under the keyboard.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
