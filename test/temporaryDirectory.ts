import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test of the calling file an empty directory. Returns a function that resolves a name in it. */
export function setUpTemporaryDirectory(): (fileName: string) => string {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'tapewalk-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true, force: true }));
  return (fileName) => path.join(directory, fileName);
}
