const CHANNEL_OFFSETS = [1, 3, 5];

/** Interpolates two `#RRGGBB` colours in sRGB: `ratio` 0 returns `from`, and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}
