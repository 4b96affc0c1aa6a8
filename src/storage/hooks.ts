import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import type { ExperimentRun } from '../experiments/experimentRun';
import type { AppStorage } from './appStorage';
import type { AppState, ChallengeAttempt, LessonProgress } from './records';
import type { RunSaveStatus } from './runOperations';

const VALIDATION_CHUNK_SIZE = 250;

export const StorageContext = createContext<AppStorage | null>(null);

/** The operations. Each keeps its identity and can be destructured. */
export function useStorage(): AppStorage {
  const storage = useContext(StorageContext);
  if (storage === null) {
    throw new Error('useStorage() requires a StorageContext provider');
  }
  return storage;
}

/** `selectValue` must return the same value for as long as the storage is unchanged. */
export function useStorageValue<Value>(selectValue: (storage: AppStorage) => Value): Value {
  const storage = useStorage();
  return useSyncExternalStore(storage.subscribe, () => selectValue(storage));
}

export function useRun(runId: string): ExperimentRun | undefined {
  return useStorageValue(storage => storage.getRun(runId));
}

export function useRunSaveStatus(runId: string): RunSaveStatus | undefined {
  return useStorageValue(storage => storage.getRunSaveStatus(runId));
}

export function useRunCount(): number {
  return useStorageValue(storage => storage.getRunCount());
}

/** The valid runs, or null while a long history is being validated in chunks. */
export function useRunHistory(): readonly ExperimentRun[] | null {
  const { validateRuns } = useStorage();
  const [isValidated, setIsValidated] = useState(() => validateRuns(VALIDATION_CHUNK_SIZE));

  useEffect(() => {
    if (isValidated) {
      return undefined;
    }
    const intervalId = setInterval(() => {
      if (validateRuns(VALIDATION_CHUNK_SIZE)) {
        clearInterval(intervalId);
        setIsValidated(true);
      }
    }, 0);
    return () => clearInterval(intervalId);
  }, [isValidated, validateRuns]);

  return useStorageValue(storage => (isValidated ? storage.listRuns() : null));
}

/** undefined until the lesson is started. */
export function useLessonProgress(lessonId: string): LessonProgress | undefined {
  return useStorageValue(storage => storage.getLessonProgress(lessonId));
}

export function useProgressByLessonId(): ReadonlyMap<string, LessonProgress> {
  const records = useStorageValue(storage => storage.listLessonProgress());
  return useMemo(() => new Map(records.map(record => [record.lessonId, record])), [records]);
}

export function useBestAttemptByChallengeId(): ReadonlyMap<string, ChallengeAttempt> {
  const attempts = useStorageValue(storage => storage.listChallengeAttempts());
  return useMemo(() => {
    // A Map keeps the last entry of each key.
    const ascendingAttempts = [...attempts].sort((first, second) => first.score - second.score);
    return new Map(ascendingAttempts.map(attempt => [attempt.challengeId, attempt]));
  }, [attempts]);
}

export function useAppState(): AppState {
  return useStorageValue(storage => storage.getAppState());
}
