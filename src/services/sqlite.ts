export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, values: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, values: SqlValue[]): Promise<Row[]>;
}
