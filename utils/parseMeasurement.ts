const UNITS_PER_METRE: Record<string, number> = { m: 1, cm: 100, mm: 1000 };

const DECIMAL = String.raw`([+-]?(?:\d+[.,]?\d*|[.,]\d+))`;
const LENGTH_PATTERN = new RegExp(String.raw`^${DECIMAL}\s*(m|cm|mm)?$`);
/** Metres and centimetres, as in `5m20`. */
const COMPOUND_LENGTH_PATTERN = /^(\d+)\s*m\s*(\d{2})\s*(?:cm)?$/;
const ANGLE_PATTERN = new RegExp(String.raw`^${DECIMAL}\s*°?$`);

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns metres, or null when `text` is not a length. Comma and dot are both decimal separators. */
export function parseLength(text: string): number | null {
  const normalizedText = text.trim().toLowerCase();
  const compoundMatch = COMPOUND_LENGTH_PATTERN.exec(normalizedText);
  if (compoundMatch) return Number(`${compoundMatch[1]}.${compoundMatch[2]}`);
  const match = LENGTH_PATTERN.exec(normalizedText);
  return match && parseDecimal(match[1]) / UNITS_PER_METRE[match[2] ?? 'm'];
}

/** Returns degrees, or null when `text` is not an angle. */
export function parseAngle(text: string): number | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  return match && parseDecimal(match[1]);
}
