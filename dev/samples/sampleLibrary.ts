// The photo library of the browser preview. The pictures are computer-made, and the life that
// they show is invented.

import { sameDateIn, yearOf, type Day } from '@/lib/days';
import type { NamedPoint } from '@test/fakes/fakeGeocoder';
import type { FakeAsset } from '@test/fakes/fakeLibrary';
import { Asset } from 'expo-asset';

import samples from './samples.json';

/** Dated by `at`, or from today by `yearsAgo` and `time`. With neither, it is undated. */
interface SamplePhoto {
  /** The name that the library reports. The picture of IMG_4821.HEIC is pictures/IMG_4821.webp. */
  file: string;
  /** Local time with its offset, as in 2023-11-18T09:12:40+09:00. */
  at?: string;
  yearsAgo?: number;
  /** HH:mm:ss in Lisbon's winter time, which is UTC. Keep it near midday so that the date holds. */
  time?: string;
  /** The size that the library reports. The picture is smaller, with the same ratio. */
  width: number;
  height: number;
  albums?: string[];
  favorite?: boolean;
  screenshot?: boolean;
}

interface SampleGroup {
  /** Null for the photos that have no location. */
  place: NamedPoint | null;
  photos: SamplePhoto[];
}

const groups: SampleGroup[] = samples;
const pictures = require.context('./pictures');

export const samplePlaces: NamedPoint[] = groups.flatMap(({ place }) => place ?? []);

export function sampleAssets(today: Day): FakeAsset[] {
  return groups.flatMap(({ place, photos }) => photos.map((photo) => toAsset(photo, place, today)));
}

function toAsset(photo: SamplePhoto, place: NamedPoint | null, today: Day): FakeAsset {
  const name = photo.file.replace(/\.\w+$/, '');
  const creationTime = creationTimeOf(photo, today);
  return {
    assetId: name,
    uri: Asset.fromModule(pictures<number>(`./${name}.webp`)).uri,
    filename: photo.file,
    creationTime,
    modificationTime: creationTime,
    width: photo.width,
    height: photo.height,
    location: place && { lat: place.lat, lon: place.lon },
    albums: photo.albums,
    isSystemFavorite: photo.favorite ?? false,
    isScreenshot: photo.screenshot ?? false,
  };
}

function creationTimeOf({ at, yearsAgo, time }: SamplePhoto, today: Day): number | null {
  if (at) return Date.parse(at);
  if (!yearsAgo || !time) return null;
  return Date.parse(`${sameDateIn(yearOf(today) - yearsAgo, today)}T${time}Z`);
}
