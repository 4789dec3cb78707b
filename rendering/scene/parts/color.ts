import { mixColors } from '@/utils/mixColors';

type LinearColor = readonly [red: number, green: number, blue: number];

const linearColors = new Map<string, LinearColor>();

function parseChannels(color: string): number[] {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function decodeSrgbChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Converts `#RRGGBB` to the linear RGB that vertex colours use. */
export function toLinearColor(color: string): LinearColor {
  let linearColor = linearColors.get(color);
  if (!linearColor) {
    const [red, green, blue] = parseChannels(color).map(decodeSrgbChannel);
    linearColor = [red, green, blue];
    linearColors.set(color, linearColor);
  }
  return linearColor;
}

export function darkenColor(color: string, amount: number): string {
  return mixColors(color, '#1A1410', amount);
}

export function lightenColor(color: string, amount: number): string {
  return mixColors(color, '#FFFDF8', amount);
}
