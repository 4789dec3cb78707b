import { Linking, TextInput } from 'react-native';

type TextInputState = { currentlyFocusedInput?: unknown; currentlyFocusedField?: unknown };

export function installWebPolyfills(): void {
  // react-native-web knows this function only by its former name, and @gorhom/bottom-sheet calls it on blur.
  const state: TextInputState = TextInput.State;
  state.currentlyFocusedInput = state.currentlyFocusedField;

  Linking.openSettings = async () => window.alert('On a phone, this opens the system settings.');

  // react-native-web ignores `thumbColor` while a switch is on.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = 'div:has(> input[role=switch]) > div:nth-child(2) { background: white !important }';

  // On a phone, pressing anything but a field leaves the keyboard and the focused field as they are.
  document.addEventListener('mousedown', (event) => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  });
}
