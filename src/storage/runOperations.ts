import type { ExperimentRun } from '../experiments/experimentRun';
import type { UserData } from './userData';
import type { WriteStatus } from './writeQueue';

export const MAX_RUN_COUNT = 10_000;

/** 'unavailable': the learner continued without saving after a failed load. */
export type RunSaveStatus = WriteStatus | 'historyFull' | 'unavailable';

export interface RunOperations {
  /** `getRun(run.id)` returns the run at once, whether or not it can be stored. */
  saveRun(run: ExperimentRun): void;
  /** Saves again under the same id. Does nothing after a delete or a reset. */
  retrySaveRun(runId: string): void;
  deleteRun(runId: string): void;
  /** Undoes deleteRun. Does nothing after a reset. */
  restoreRun(runId: string): void;
  /** The runs that restoreRun can restore, until discardDeletedRuns is called. */
  listDeletedRuns(): readonly ExperimentRun[];
  discardDeletedRuns(): void;
  getRun(runId: string): ExperimentRun | undefined;
  getRunSaveStatus(runId: string): RunSaveStatus | undefined;
  /** Includes invalid rows, so that it validates nothing. */
  getRunCount(): number;
  /** In the order in which they were stored. Validates every unread run. */
  listRuns(): readonly ExperimentRun[];
  /** Validates up to `maxRunCount` unread runs. Returns true once none remains. */
  validateRuns(maxRunCount: number): boolean;
}

export function createRunOperations(userData: UserData): RunOperations {
  function getRun(runId: string): ExperimentRun | undefined {
    const { runs, rejectedRuns } = userData.tables;
    return runs.getRecord(runId) ?? rejectedRuns.get(runId);
  }

  function saveRun(run: ExperimentRun): void {
    const { runs, rejectedRuns } = userData.tables;
    if (runs.getRowCount() >= MAX_RUN_COUNT && runs.getRecord(run.id) === undefined) {
      rejectedRuns.set(run.id, run);
      userData.notifyListeners();
    } else {
      rejectedRuns.delete(run.id);
      runs.setRecord(run);
    }
  }

  return {
    saveRun,
    getRun,

    retrySaveRun(runId) {
      const run = getRun(runId);
      if (run !== undefined) {
        saveRun(run);
      }
    },

    deleteRun(runId) {
      const { tables } = userData;
      const run = tables.runs.getRecord(runId);
      if (run !== undefined) {
        tables.deletedRuns = [...tables.deletedRuns, run];
        tables.runs.deleteRecord(runId);
      }
    },

    restoreRun(runId) {
      const { tables } = userData;
      const run = tables.deletedRuns.find(({ id }) => id === runId);
      if (run !== undefined) {
        tables.deletedRuns = tables.deletedRuns.filter(({ id }) => id !== runId);
        tables.runs.setRecord(run);
      }
    },

    discardDeletedRuns() {
      userData.tables.deletedRuns = [];
      userData.notifyListeners();
    },

    getRunSaveStatus(runId) {
      if (getRun(runId) === undefined) {
        return undefined;
      }
      if (userData.tables.rejectedRuns.has(runId)) {
        return 'historyFull';
      }
      return userData.isPersistent
        ? userData.writeQueue.getRowStatus('runs', runId)
        : 'unavailable';
    },

    listDeletedRuns: () => userData.tables.deletedRuns,
    getRunCount: () => userData.tables.runs.getRowCount(),
    listRuns: () => userData.tables.runs.listRecords(),
    validateRuns: maxRunCount => userData.tables.runs.validateRows(maxRunCount),
  };
}
