import { isStorageFullError } from './storageErrors';

test.each([
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “plan.png” because the volume “Data” is out of space.',
  'Error Domain=NSCocoaErrorDomain Code=640',
  'database or disk is full',
])('"%s" means that storage is full', (message) => {
  expect(isStorageFullError(new Error(message))).toBe(true);
});

test('another failure does not', () => {
  expect(isStorageFullError(new Error('Permission denied'))).toBe(false);
});
