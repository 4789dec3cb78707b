import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './previewBuild';

const PLATFORMS = ['ios', 'android'];
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export type PhoneBundle = { platform: string; byteCount: number; sourcePaths: string[] };

function readBundle(outputDirectory: string, platform: string): PhoneBundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`No source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  return { platform, byteCount: statSync(mapPath.replace(/\.map$/, '')).size, sourcePaths: sources };
}

/** Exports the release bundles of both platforms. Source paths start at the project root. */
export function exportPhoneBundles(): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tapewalk-bundles-'));
  try {
    runExpo('.', [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
