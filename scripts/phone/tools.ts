import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { difference } from 'es-toolkit';

export const ROOT = resolve(__dirname, '../..');

/** Runs one of Expo's commands, offline, and returns what it printed. */
export function run(tool: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', tool), ...args], {
    cwd,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function read(...path: string[]): string {
  return readFileSync(join(...path), 'utf8');
}

/** A failure sets the exit code and lets the other checks run. */
export function check(claim: string, holds: boolean): void {
  console.log(`${holds ? '✓' : '✗'} ${claim}`);
  if (!holds) process.exitCode = 1;
}

export function checkNone(claim: string, offenders: string[]): void {
  check(claim, offenders.length === 0);
  for (const offender of offenders) console.log(`    ${offender}`);
}

export function checkSame(claim: string, actual: string[], expected: string[]): void {
  checkNone(claim, [
    ...difference(expected, actual).map((item) => `missing: ${item}`),
    ...difference(actual, expected).map((item) => `unexpected: ${item}`),
  ]);
}
