import { readdirSync } from 'node:fs';
import path from 'node:path';
import { catalogEntries } from '@/content/catalog';

const DIRECTORY = path.join(__dirname, '../../assets/thumbnails/furniture');

describe('the committed furniture thumbnails', () => {
  it('hold exactly one image for each catalogue entry', () => {
    const fileNames = readdirSync(DIRECTORY).filter((fileName) => fileName.endsWith('.webp'));

    expect(fileNames.sort()).toEqual(catalogEntries.map((entry) => `${entry.icon}.webp`).sort());
  });
});
