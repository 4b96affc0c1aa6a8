import type { Store } from 'tinybase/store';
import * as v from 'valibot';

import { logger } from '../logging/logger';
import { RECORD_CELL_ID, type RowChange, type TableId } from './persister';

/**
 * Typed access to one tinybase table. A row is validated when it is first read. Results keep their
 * identity until the table changes, as useSyncExternalStore requires.
 */
export class RecordTable<StoredRecord> {
  /** null marks a row that failed validation. */
  private readonly recordCache = new Map<string, StoredRecord | null>();
  private listCache: readonly StoredRecord[] | null = null;

  constructor(
    private readonly store: Store,
    private readonly tableId: TableId,
    private readonly schema: v.GenericSchema<unknown, StoredRecord>,
    private readonly getRowId: (record: StoredRecord) => string,
    private readonly onChange: (change: RowChange) => void,
  ) {}

  getRecord(rowId: string): StoredRecord | undefined {
    if (!this.recordCache.has(rowId)) {
      const json = this.store.getCell(this.tableId, rowId, RECORD_CELL_ID);
      if (typeof json === 'string') {
        this.recordCache.set(rowId, this.parseRecord(rowId, json));
      }
    }
    return this.recordCache.get(rowId) ?? undefined;
  }

  /** The valid records, in the order in which they were first stored. */
  listRecords(): readonly StoredRecord[] {
    this.listCache ??= this.store
      .getRowIds(this.tableId)
      .map(rowId => this.getRecord(rowId))
      .filter(record => record !== undefined);
    return this.listCache;
  }

  /** Includes invalid rows, so it validates nothing. */
  getRowCount(): number {
    return this.store.getRowCount(this.tableId);
  }

  countInvalidRows(): number {
    return this.getRowCount() - this.listRecords().length;
  }

  /** Validates up to `maxRowCount` unread rows. Returns true once no unread row remains. */
  validateRows(maxRowCount: number): boolean {
    const unreadRowIds = this.store
      .getRowIds(this.tableId)
      .filter(rowId => !this.recordCache.has(rowId));
    unreadRowIds.slice(0, maxRowCount).forEach(rowId => this.getRecord(rowId));
    return unreadRowIds.length <= maxRowCount;
  }

  /** Throws for an invalid record, which the next launch would otherwise skip. */
  setRecord(record: StoredRecord): void {
    v.assert(this.schema, record);
    const rowId = this.getRowId(record);
    const json = JSON.stringify(record);
    this.store.setCell(this.tableId, rowId, RECORD_CELL_ID, json);
    this.recordCache.set(rowId, record);
    this.listCache = null;
    this.onChange({ tableId: this.tableId, rowId, json });
  }

  deleteRecord(rowId: string): void {
    this.store.delRow(this.tableId, rowId);
    this.recordCache.delete(rowId);
    this.listCache = null;
    this.onChange({ tableId: this.tableId, rowId, json: null });
  }

  private parseRecord(rowId: string, json: string): StoredRecord | null {
    try {
      const record = v.parse(this.schema, JSON.parse(json));
      // Such a record would be listed, but could not be opened or deleted by its id.
      if (this.getRowId(record) !== rowId) {
        throw new Error(`The record's id (${this.getRowId(record)}) differs from rowId (${rowId})`);
      }
      return record;
    } catch (error) {
      logger.warn(`Skipped invalid record ${this.tableId}/${rowId}:`, error);
      return null;
    }
  }
}
