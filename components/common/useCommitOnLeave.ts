import { useEffect, useRef } from 'react';

/**
 * Runs the latest `commit` on unmount and when `subjectId` changes. A phone sends no blur event in either
 * case, so typed text would be lost.
 */
export function useCommitOnLeave(commit: () => void, subjectId?: string): void {
  const latestCommit = useRef(commit);
  useEffect(() => {
    latestCommit.current = commit;
  });
  // Cleanups run before effects, so this one still sees the previous subject's `commit`.
  useEffect(() => () => latestCommit.current(), [subjectId]);
}
