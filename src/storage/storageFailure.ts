export type FailureCause = 'diskFull' | 'corrupt' | 'newerFormat' | 'unknown';

export class NewerFormatError extends Error {}

/** Matches SQLite's own message for each result code, which every driver passes on. */
export function getFailureCause(error: unknown): FailureCause {
  if (error instanceof NewerFormatError) {
    return 'newerFormat';
  }
  const message = String(error);
  if (message.includes('database or disk is full')) {
    return 'diskFull';
  }
  if (/file is not a database|malformed/.test(message)) {
    return 'corrupt';
  }
  return 'unknown';
}
