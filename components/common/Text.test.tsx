import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

it('has no fixed line height when it adjusts its font size to fit', () => {
  render(<Text adjustsFontSizeToFit>Select</Text>);
  expect(StyleSheet.flatten(screen.getByText('Select').props.style).lineHeight).toBeUndefined();
});
