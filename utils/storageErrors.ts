/** The wording of POSIX and Android, of Foundation on iOS, and of SQLite. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|enough space|out of space|OutOfSpace|Code=640|SQLITE_FULL|disk is full/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}
