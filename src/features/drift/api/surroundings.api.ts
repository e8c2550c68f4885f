import { sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';

import type { Reader } from '@/db/query';
import { readBurst, readPhotos } from '@/features/photos/api/photos.api';
import { visibleOn } from '@/features/photos/api/visibility.sql';
import type { Photo } from '@/features/photos/engine/photo';

const STRIP_LENGTH = 7;

export interface Surroundings {
  /** The shots of the photo's moment, itself included. */
  moment: Photo[];
  /** The photo and the ones nearest to it on its day, in time order. */
  strip: Photo[];
}

export async function readSurroundings(reader: Reader, photo: Photo): Promise<Surroundings> {
  const moment = await readBurst(reader, photo, 'drift');
  const nearest = await readPhotos(reader, {
    where: sql`p.day = ${photo.day} AND p.id != ${photo.id} AND ${visibleOn('drift')}`,
    orderBy: sql`abs(p.createdAt - ${photo.createdAt})`,
    limit: STRIP_LENGTH - 1,
  });
  return { moment, strip: sortBy([photo, ...nearest], ['createdAt']) };
}
