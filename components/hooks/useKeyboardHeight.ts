import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android sends no `will` events. */
const EVENT_TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${EVENT_TENSE}Show`, (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener(`keyboard${EVENT_TENSE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
