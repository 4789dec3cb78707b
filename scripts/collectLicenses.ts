import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

type Manifest = { license: string; homepage?: string; dependencies: Record<string, string> };

const OUTPUT_PATH = 'assets/licenses.json';
/** These serve development and the browser preview, and are not in the phone's release. */
const EXCLUDED_PACKAGES = ['expo-dev-client', 'react-dom', 'react-native-web'];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readLicenseText(directory: string, { license, homepage = '' }: Manifest): string {
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[sc]e/i.test(fileName));
  const texts = fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  // Lines are joined within each paragraph, so that the text wraps to a phone's width.
  return (
    texts
      .join('\n\n')
      .replace(/\r/g, '')
      .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
      .trim() || `${license}\n${homepage}`
  );
}

const texts: string[] = [];
const packages = Object.keys(readManifest('.').dependencies)
  .filter((name) => !EXCLUDED_PACKAGES.includes(name))
  .map((name) => {
    const directory = path.join('node_modules', name);
    const manifest = readManifest(directory);
    const text = readLicenseText(directory, manifest);
    if (!texts.includes(text)) texts.push(text);
    return { name, license: manifest.license, textIndex: texts.indexOf(text) };
  });

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
