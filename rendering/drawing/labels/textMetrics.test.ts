import { measureTextWidth, splitIntoTwoLines, truncateText } from './textMetrics';

const STYLE = { fontSize: 10, fontWeight: 'regular', color: '#000000' } as const;

test('digits all have the same width', () => {
  expect(measureTextWidth('1111', STYLE)).toBe(measureTextWidth('8080', STYLE));
});

test('an accented letter is as wide as its base letter', () => {
  expect(measureTextWidth('é', STYLE)).toBe(measureTextWidth('e', STYLE));
});

test('a character outside the table counts as one em', () => {
  expect(measureTextWidth('家', STYLE)).toBe(10);
});

test('text that is too wide ends in an ellipsis', () => {
  expect(truncateText('Bathroom', STYLE, 36)).toBe('Bathr…');
});

test('text breaks at the space nearest its middle', () => {
  expect(splitIntoTwoLines('My very small study')).toEqual(['My very', 'small study']);
});
