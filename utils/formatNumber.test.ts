import { formatArea, formatDecimal, formatSize } from './formatNumber';

it('uses a dot in English', () => expect(formatArea(15.6, 'en')).toBe('15.60 m²'));

it.each(['fr', 'de', 'es', 'it', 'pt'])('uses a comma in %s', (language) => {
  expect(formatSize(4, 3.25, language)).toBe('4,00 × 3,25 m');
});

it('rounds a half up although its float is lower', () => expect(formatDecimal(1.005, 'en')).toBe('1.01'));

it('shows no negative zero', () => expect(formatDecimal(-0.001, 'en')).toBe('0.00'));
