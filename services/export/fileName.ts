import { APP_NAME } from '@/constants/logo';

/** Path separators, characters that Windows or a URI reserves, and control and text-direction characters. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#^`{}[\]\u0000-\u001F\u007F\u202A-\u202E\u2066-\u2069]/g;
const EDGE_PUNCTUATION = /^[\s.-]+|[\s.-]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** At four UTF-8 bytes a character, this stays within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;

/** Turns the user's `name` into a file name that every file system and share target accepts. */
export function toSafeFileName(name: string, extension: string): string {
  const singleLineName = name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ');
  const baseName = Array.from(singleLineName)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(EDGE_PUNCTUATION, '');
  const isUsable = baseName !== '' && !WINDOWS_DEVICE_NAME.test(baseName);
  return `${isUsable ? baseName : APP_NAME}.${extension}`;
}
