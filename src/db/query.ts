import sql, { raw, type Sql } from 'sql-template-tag';

export interface Reader {
  all<Row>(query: Sql): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** Resolves to the number of rows changed. */
  run(statement: Sql): Promise<number>;
  runScript(statements: string): Promise<void>;
}

/** For `IN`. Any number of values travel as one parameter. */
export function listOf(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Objects as a table to select from, so that a whole batch is written in one statement. */
export function tableOf<Row>(rows: readonly Row[], columns: readonly (keyof Row & string)[]): Sql {
  const cells = columns.map((column, index) => `value ->> ${index} AS ${column}`);
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  return sql`(SELECT ${raw(cells.join(', '))} FROM json_each(${json}))`;
}

/** The values of a query with one column. */
export async function readColumn<Value>(reader: Reader, query: Sql): Promise<Value[]> {
  const rows = await reader.all<Record<string, Value>>(query);
  return rows.flatMap((row) => Object.values(row));
}

/** The one number that a query gives, or 0. */
export async function readNumber(reader: Reader, query: Sql): Promise<number> {
  const [value] = await readColumn<number | null>(reader, query);
  return value ?? 0;
}
