import { difference } from 'es-toolkit';
import sql from 'sql-template-tag';

import { readNumber, type Reader } from '@/db/query';
import { readWidgetPhotos } from '@/features/photos/api/favorites.api';
import type { Photo } from '@/features/photos/engine/photo';
import { readSettings } from '@/features/preferences/api/settings.api';
import { inTime } from '@/lib/async';
import type { Uses } from '@/services/services';

import { linkToPhoto } from '../engine/photoLink';
import { SECONDS_PER_PHOTO, widgetLines } from '../engine/rotation';

/** iOS refuses to draw a much larger image in a widget. */
const COPY_LONG_SIDE = 600;

/**
 * Makes shared storage equal to the user's choice. The list is written after the new copies and
 * before the stale ones go, so that it never names a missing file.
 */
export async function syncWidget({
  db,
  widgetStore,
  imageExport,
}: Uses<'db' | 'widgetStore' | 'imageExport'>): Promise<void> {
  const { widgetInterval } = await readSettings(db);
  const images = await inTime(widgetStore.listImages());
  const wanted = await Promise.all(
    (await readWidgetPhotos(db)).map(async (photo) => ({
      photo,
      image: await imageNameOf(db, photo),
    })),
  );
  const missing = wanted.filter(({ image }) => !images.includes(image));
  const stale = difference(
    images,
    wanted.map(({ image }) => image),
  );

  function writeList(): Promise<void> {
    const entries = wanted
      .filter(({ image }) => images.includes(image))
      .map(({ photo, image }) => ({
        image,
        ...widgetLines(photo),
        link: linkToPhoto(photo.assetId),
      }));
    return inTime(
      widgetStore.writeList({ secondsPerPhoto: SECONDS_PER_PHOTO[widgetInterval], entries }),
    );
  }

  // A photo that has to go must not wait for another one's download.
  if (stale.length > 0 && missing.length > 0) await writeList();
  for (const { photo, image } of missing) {
    // A photo that is only in the cloud sits out until a later sync can read it.
    const fileUri = await inTime(imageExport.copyPhoto(photo.assetId, COPY_LONG_SIDE)).catch(
      () => null,
    );
    if (!fileUri) continue;
    await inTime(widgetStore.addImage(image, fileUri));
    images.push(image);
  }
  await writeList();
  for (const image of stale) await inTime(widgetStore.removeImage(image));
}

/** An edited photo gets a new name, and so a new copy. */
async function imageNameOf(reader: Reader, photo: Photo): Promise<string> {
  const editedAt = await readNumber(
    reader,
    sql`SELECT modificationTime FROM PhotoIndex WHERE id = ${photo.id}`,
  );
  return `${photo.assetId.replace(/\W+/g, '-')}-${Math.round(editedAt)}.jpg`;
}
