import { Linking, TextInput } from 'react-native';

type TextInputState = { currentlyFocusedInput?: unknown; currentlyFocusedField?: unknown };

function isInScrollView(target: EventTarget | null): boolean {
  if (!(target instanceof Element)) return false;
  const isScrollable =
    /auto|scroll/.test(getComputedStyle(target).overflow) &&
    (target.scrollHeight > target.clientHeight || target.scrollWidth > target.clientWidth);
  return isScrollable || isInScrollView(target.parentElement);
}

export function installWebPolyfills(): void {
  // react-native-web knows this function only by its former name, and @gorhom/bottom-sheet calls it on blur.
  const state: TextInputState = TextInput.State;
  state.currentlyFocusedInput = state.currentlyFocusedField;

  Linking.openSettings = async () => window.alert('On a phone, this opens the system settings.');

  // react-native-web ignores `thumbColor` while a switch is on.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = 'div:has(> input[role=switch]) > div:nth-child(2) { background: white !important }';

  // A browser scrolls even a clipping view to reveal a focused control, which would displace a moving sheet.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
        target.scrollTo(0, 0);
    },
    { capture: true },
  );

  // Otherwise Chromium starts an invisible fling after a quick drag, and discards the tap that ends it.
  let canScroll = false;
  document.addEventListener('touchstart', ({ target }) => (canScroll = isInScrollView(target)), {
    capture: true,
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && !canScroll) event.preventDefault();
    },
    { passive: false },
  );

  // On a phone, pressing anything but a field leaves the keyboard and the focused field as they are.
  document.addEventListener('mousedown', (event) => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  });
}
