import type { Language } from '@/constants/languages';

/** Keeps a value such as 1.005, stored as 1.00499…, rounding up. */
const ROUNDING_BIAS = 1e-9;

export function formatDecimal(value: number, language: Language, fractionDigits = 2): string {
  const text = (value + ROUNDING_BIAS).toFixed(fractionDigits).replace(/^-(?=[0.]+$)/, '');
  return language === 'en' ? text : text.replace('.', ',');
}

export function formatLength(metres: number, language: Language): string {
  return `${formatDecimal(metres, language)} m`;
}

export function formatArea(squareMetres: number, language: Language, fractionDigits = 2): string {
  return `${formatDecimal(squareMetres, language, fractionDigits)} m²`;
}

export function formatSize(width: number, depth: number, language: Language): string {
  return `${formatDecimal(width, language)} × ${formatLength(depth, language)}`;
}
