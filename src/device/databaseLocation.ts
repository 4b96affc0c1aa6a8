/**
 * op-sqlite resolves this relative `location` under Library/ on iOS and databases/ on Android.
 * AppDelegate.swift excludes the directory of the same name from backup.
 */
export const DATABASE_DIRECTORY_NAME = 'Database';
