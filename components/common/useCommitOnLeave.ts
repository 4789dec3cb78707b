import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/**
 * Runs the latest `commit` on unmount, when `subjectId` changes and when the app enters the background. A
 * phone sends no blur event in these cases, so typed text would be lost.
 */
export function useCommitOnLeave(commit: () => void, subjectId?: string): void {
  const latestCommit = useRef(commit);
  useEffect(() => {
    latestCommit.current = commit;
  });
  // Cleanups run before effects, so this one still sees the previous subject's `commit`.
  useEffect(() => () => latestCommit.current(), [subjectId]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') latestCommit.current();
    });
    return () => subscription.remove();
  }, []);
}
