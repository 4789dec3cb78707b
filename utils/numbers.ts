export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return value < min ? min : value > max ? max : value;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
