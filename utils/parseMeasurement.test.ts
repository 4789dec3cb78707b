import { parseAngle, parseLength } from './parseMeasurement';

it.each(['5.2', '5,2', ' 5,20 ', '5.2 m', '5.2M', '520 cm', '5200mm', '5m20', '5,2\u00a0m'])(
  'reads the length "%s" as 5.2',
  (text) => expect(parseLength(text)).toBe(5.2),
);

it.each([
  ['.5', 0.5],
  ['3,', 3],
  ['-3', -3],
])('reads the length "%s" as %d', (text, metres) => expect(parseLength(text)).toBe(metres));

it.each(['', ' ', 'abc', '1.2.3', '1,2.3', '1e3', '5 2', '5m2', '5 ft', '.', 'Infinity'])(
  'refuses the length "%s"',
  (text) => expect(parseLength(text)).toBeNull(),
);

it.each([
  ['45', 45],
  ['-22,5°', -22.5],
  ['right', null],
])('reads the angle "%s" as %p', (text, degrees) => expect(parseAngle(text)).toBe(degrees));
