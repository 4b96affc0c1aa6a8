import { createStore, type Store } from 'tinybase/store';

import { experimentRunSchema, type ExperimentRun } from '../experiments/experimentRun';
import type { Connection } from './connection';
import type { RowChange } from './persister';
import {
  APP_STATE_ROW_ID,
  appStateSchema,
  challengeAttemptSchema,
  lessonProgressSchema,
  type AppState,
  type ChallengeAttempt,
  type LessonProgress,
} from './records';
import { RecordTable } from './recordTable';
import { WriteQueue } from './writeQueue';

/** Everything that a reset discards. */
interface Tables {
  runs: RecordTable<ExperimentRun>;
  lessonProgress: RecordTable<LessonProgress>;
  challengeAttempts: RecordTable<ChallengeAttempt>;
  appState: RecordTable<AppState>;
  /** In memory only: runs that a full history rejected, by id. */
  rejectedRuns: Map<string, ExperimentRun>;
  /** In memory only: runs that Undo can restore. */
  deletedRuns: readonly ExperimentRun[];
}

/** The records in memory. A change is visible at once and is written to disk afterwards. */
export class UserData {
  tables: Tables;
  readonly writeQueue: WriteQueue;
  private readonly listeners = new Set<() => void>();

  /** While `isPersistent` is false, no change reaches `connection`. */
  constructor(
    store: Store,
    connection: Connection,
    public isPersistent: boolean,
  ) {
    this.tables = this.createTables(store);
    this.writeQueue = new WriteQueue(connection, () => this.notifyListeners());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }

  /** Deletes the file, so there is no unreadable data left to protect and saving resumes. */
  reset(): void {
    this.tables = this.createTables(createStore());
    this.isPersistent = true;
    this.writeQueue.enqueueReset();
  }

  private createTables(store: Store): Tables {
    const onChange = (change: RowChange): void => {
      if (this.isPersistent) {
        this.writeQueue.enqueueChange(change);
      }
      this.notifyListeners();
    };
    return {
      runs: new RecordTable(store, 'runs', experimentRunSchema, run => run.id, onChange),
      lessonProgress: new RecordTable(
        store,
        'lessonProgress',
        lessonProgressSchema,
        progress => progress.lessonId,
        onChange,
      ),
      challengeAttempts: new RecordTable(
        store,
        'challengeAttempts',
        challengeAttemptSchema,
        attempt => attempt.id,
        onChange,
      ),
      appState: new RecordTable(
        store,
        'appState',
        appStateSchema,
        () => APP_STATE_ROW_ID,
        onChange,
      ),
      rejectedRuns: new Map(),
      deletedRuns: [],
    };
  }
}
