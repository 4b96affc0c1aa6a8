import { logger } from '../logging/logger';
import type { Connection } from './connection';
import { saveChanges, type RowChange, type TableId } from './persister';
import { getFailureCause, type FailureCause } from './storageFailure';

export type WriteStatus = 'saving' | 'saved' | 'failed';

export interface WriteFailure {
  operation: 'save' | 'reset';
  cause: FailureCause;
  /** Consecutive failed attempts at this operation. */
  attemptCount: number;
}

/** Writes changes one transaction at a time. A change stays pending until it has committed. */
export class WriteQueue {
  private readonly pendingChanges = new Map<string, RowChange>();
  private requestedResetCount = 0;
  private completedResetCount = 0;
  private isFlushQueued = false;
  private isWriting = false;
  private lastFlush = Promise.resolve();
  private failure: WriteFailure | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly onStatusChange: () => void,
  ) {}

  enqueueChange(change: RowChange): void {
    this.pendingChanges.set(getRowKey(change.tableId, change.rowId), change);
    this.flush();
  }

  /** Drops every pending change, and deletes the file once the write in progress has ended. */
  enqueueReset(): void {
    this.pendingChanges.clear();
    this.requestedResetCount += 1;
    this.flush();
  }

  /** Starts in a microtask at the earliest, so changes made together commit together. */
  flush(): void {
    if (!this.isFlushQueued) {
      this.isFlushQueued = true;
      this.lastFlush = this.lastFlush.then(() => this.attemptWrite());
    }
    this.onStatusChange();
  }

  /** Resolves when every flush started so far has ended. Never rejects: see getFailure(). */
  waitUntilIdle(): Promise<void> {
    return this.lastFlush;
  }

  /** Closes the connection after the queued flushes. A later flush reopens it. */
  closeConnection(): void {
    this.lastFlush = this.lastFlush.then(() => this.connection.close());
  }

  getFailure(): WriteFailure | null {
    return this.failure;
  }

  getRowStatus(tableId: TableId, rowId: string): WriteStatus {
    if (!this.pendingChanges.has(getRowKey(tableId, rowId))) {
      return 'saved';
    }
    return this.isFlushQueued || this.isWriting ? 'saving' : 'failed';
  }

  private async attemptWrite(): Promise<void> {
    this.isFlushQueued = false;
    this.isWriting = true;
    // Whatever is enqueued during this write belongs to the next flush.
    const resetCount = this.requestedResetCount;
    try {
      await this.writePendingChanges(resetCount);
      this.failure = null;
    } catch (error) {
      const operation = this.completedResetCount < resetCount ? 'reset' : 'save';
      logger.error(`Storage ${operation} failed:`, error);
      // A reset requested since then supersedes the write that failed.
      if (resetCount === this.requestedResetCount) {
        const earlierAttemptCount =
          this.failure?.operation === operation ? this.failure.attemptCount : 0;
        this.failure = {
          operation,
          cause: getFailureCause(error),
          attemptCount: earlierAttemptCount + 1,
        };
      }
    }
    this.isWriting = false;
    this.onStatusChange();
  }

  private async writePendingChanges(resetCount: number): Promise<void> {
    const batch = new Map(this.pendingChanges);

    if (this.completedResetCount < resetCount) {
      await this.connection.deleteDatabase();
      this.completedResetCount = resetCount;
    }
    if (batch.size > 0) {
      await this.connection.runOperation(database => saveChanges(database, [...batch.values()]));
    }
    batch.forEach((change, rowKey) => {
      if (this.pendingChanges.get(rowKey) === change) {
        this.pendingChanges.delete(rowKey);
      }
    });
  }
}

function getRowKey(tableId: TableId, rowId: string): string {
  return `${tableId}/${rowId}`;
}
