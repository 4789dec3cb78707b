import sharp from 'sharp';
import { LOGO_GLYPH_SHAPES, LOGO_PATHS, LOGO_SIZE, toLogoPath } from '@/constants/logo';
import { COLORS } from '@/constants/theme';

type IconOptions = { paths: typeof LOGO_PATHS; pixelSize: number; padding?: number; background?: string };

async function writeIcon(
  filePath: string,
  { paths, pixelSize, padding = 0, background }: IconOptions,
): Promise<void> {
  const viewBox = [-padding, -padding, LOGO_SIZE + 2 * padding, LOGO_SIZE + 2 * padding].join(' ');
  const elements = paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${elements}</svg>`;
  const image = sharp(Buffer.from(svg));
  await (background ? image.flatten({ background }) : image).png().toFile(filePath);
}

const glyphPaths = LOGO_GLYPH_SHAPES.map(toLogoPath);

void Promise.all([
  writeIcon('assets/icon.png', { paths: glyphPaths, pixelSize: 1024, background: COLORS.primary }),
  // Android masks an adaptive icon to its central 66 of 108 dp.
  writeIcon('assets/adaptive-icon.png', { paths: glyphPaths, pixelSize: 1024, padding: 28 }),
  writeIcon('assets/splash-icon.png', { paths: LOGO_PATHS, pixelSize: 512 }),
]);
