import { Database } from 'node-sqlite3-wasm';

import type { SqliteConnection, SqlValue } from '@/services/sqlite';

/** Real SQLite, in memory. */
export class NodeSqlite implements SqliteConnection {
  /** Runs before each statement: count them here, or throw to play a kill or a full disk. */
  beforeStatement: (source: string) => void = () => undefined;

  private sqlite = new Database();

  async execAsync(source: string): Promise<void> {
    this.beforeStatement(source);
    this.sqlite.exec(source);
  }

  async runAsync(source: string, values: SqlValue[]): Promise<{ changes: number }> {
    this.beforeStatement(source);
    return this.sqlite.run(source, values);
  }

  async getAllAsync<Row>(source: string, values: SqlValue[]): Promise<Row[]> {
    this.beforeStatement(source);
    return this.sqlite.all(source, values) as Row[];
  }

  /** What the next launch finds after a kill: the committed data and nothing more. */
  recover(): void {
    this.beforeStatement = () => undefined;
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
  }

  close(): void {
    this.sqlite.close();
  }
}
