import { chunk, sumBy } from 'es-toolkit';

import { aspectOf, type Size } from '@/lib/geometry';
import { splitWhere } from '@/lib/runs';

import type { Photo } from './photo';

export const GRID_GAP = 2;
const GRID_COLUMNS = 4;
const TILE_TALLNESS = 1.4;

export type GridRow = { key: string } & (
  { type: 'heading'; group: string } | { type: 'photos'; photos: Photo[]; isShortGroup: boolean }
);

/** A heading for each group, then its photos four to a row. */
export function gridRows(photos: Photo[], groupOf: (photo: Photo) => string): GridRow[] {
  const groups = splitWhere(photos, (photo, { first }) => groupOf(photo) !== groupOf(first));
  return groups.flatMap(({ items, first }): GridRow[] => {
    const group = groupOf(first);
    const isShortGroup = items.length < GRID_COLUMNS;
    const rows = chunk(items, GRID_COLUMNS).map((row, index): GridRow => ({
      key: `${group} row ${index}`,
      type: 'photos',
      photos: row,
      isShortGroup,
    }));
    return [{ key: `${group} heading`, type: 'heading', group }, ...rows];
  });
}

export function tileSize(rowWidth: number): Size {
  const width = (rowWidth - GRID_GAP * (GRID_COLUMNS - 1)) / GRID_COLUMNS;
  return { width, height: width * TILE_TALLNESS };
}

/** The size of one of a few photos that fill a row together, each close to its own shape. */
export function spreadSize(photo: Photo, row: Photo[], rowWidth: number): Size {
  const height = (rowWidth - GRID_GAP * (row.length - 1)) / sumBy(row, aspectOf);
  return { width: height * aspectOf(photo), height: Math.min(height, rowWidth * 1.1) };
}
