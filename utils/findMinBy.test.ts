import { findMinBy } from './findMinBy';

test('returns the item with the lowest value', () => {
  expect(findMinBy(['sofa', 'bed', 'table'], ({ length }) => length)).toBe('bed');
});

test('returns the first of two items with the same value', () => {
  expect(findMinBy(['rug', 'bed'], ({ length }) => length)).toBe('rug');
});

test('returns undefined for an empty array', () => {
  expect(findMinBy([], Number)).toBeUndefined();
});
