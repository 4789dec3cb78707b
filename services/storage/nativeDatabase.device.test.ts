import { nativeDatabase } from './nativeDatabase';

const mockCalls: string[] = [];

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async (name: string) => mockCalls.push(`open ${name}`),
}));
jest.mock('@/modules/device-privacy', () => ({
  excludeFromBackup: (uri: string) => mockCalls.push(`exclude ${uri}`),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: function Directory(parent: string, name: string) {
    const uri = `${parent}/${name}`;
    return {
      uri,
      create: () => mockCalls.push(`create ${uri}`),
    };
  },
  File: function File(_directory: unknown, name: string) {
    return {
      exists: !name.endsWith('-shm'),
      rename: (newName: string) => mockCalls.push(`rename ${name} to ${newName}`),
    };
  },
}));

beforeEach(() => mockCalls.splice(0));

it('excludes the directory from backups before the database exists in it', async () => {
  await nativeDatabase.open();
  expect(mockCalls).toEqual([
    'create file:///documents/SQLite',
    'exclude file:///documents/SQLite',
    'open tapewalk.db',
  ]);
});

it('archives the write-ahead log and then the database, under one new name', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);
  await nativeDatabase.archive();
  expect(mockCalls).toEqual([
    'rename tapewalk.db-wal to kept-1234-tapewalk.db-wal',
    'rename tapewalk.db to kept-1234-tapewalk.db',
  ]);
});
