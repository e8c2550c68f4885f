import type { Phone } from './phone';

export function neverAnswers(): Promise<never> {
  return new Promise(() => undefined);
}

export async function fails(): Promise<never> {
  throw new Error('The service failed');
}

/** Every write fails, until `sqlite.recover()`. */
export function fillDisk({ sqlite }: Phone) {
  sqlite.beforeStatement = (source) => {
    if (/^\s*(INSERT|REPLACE|UPDATE|DELETE)/.test(source))
      throw new Error('database or disk is full');
  };
}

/** Nothing reaches the database after this many statements, until `sqlite.recover()`. */
export function killAfter({ sqlite }: Phone, statements: number) {
  let left = statements;
  sqlite.beforeStatement = () => {
    left -= 1;
    if (left < 0) throw new Error('Killed');
  };
}

/** The statements that some work sends to the database. */
export async function statementsOf({ sqlite }: Phone, work: () => Promise<unknown>) {
  const statements: string[] = [];
  sqlite.beforeStatement = (source) => statements.push(source);
  await work();
  sqlite.recover();
  return statements;
}
