import sql from 'sql-template-tag';

import { tableOf, type Reader, type Transaction } from '@/db/query';

import type { HemisphereChoice } from '../engine/hemisphere';

export interface Settings {
  hemisphere: HemisphereChoice;
  excludedAlbumIds: string[];
  widgetInterval: 'hourly' | 'daily';
  placeNames: 'unasked' | 'on' | 'off';
  /** How far the first index has come: 'listed' has every photo and album, 'done' places too. */
  firstIndex: 'running' | 'listed' | 'done';
  areTripsStale: boolean;
  /** The deck last chosen in Drift, in a form that only Drift reads. */
  driftDeck: object | null;
  hasSeenDriftGuide: boolean;
  hasSeenPullHint: boolean;
  hasSeenTrialEnd: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  hemisphere: 'auto',
  excludedAlbumIds: [],
  widgetInterval: 'daily',
  placeNames: 'unasked',
  firstIndex: 'running',
  areTripsStale: false,
  driftDeck: null,
  hasSeenDriftGuide: false,
  hasSeenPullHint: false,
  hasSeenTrialEnd: false,
};

export async function readSettings(reader: Reader): Promise<Settings> {
  const rows = await reader.all<{ key: string; value: string }>(sql`SELECT * FROM Settings`);
  const stored = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(stored) };
}

export async function writeSettings(tx: Transaction, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    json: JSON.stringify(value),
  }));
  await tx.run(sql`REPLACE INTO Settings SELECT * FROM ${tableOf(rows, ['name', 'json'])}`);
}
