import { uniq } from 'es-toolkit';

import { monthName } from '@/lib/dayLabels';
import type { PhotoFilter, PhotoKind } from '@/lib/photoFilter';
import { MONTHS, seasonOf, type Hemisphere } from '@/lib/seasons';
import type { LibraryAlbum } from '@/services/photoLibrary';

import { hasPrefix, nameWords, typedWords } from './words';

const KIND_NAMES: [PhotoKind, string][] = [
  ['portrait', 'portraits'],
  ['landscape', 'landscapes'],
  ['square', 'squares'],
  ['panorama', 'panoramas'],
  ['favorite', 'favorites favourites'],
  ['screenshot', 'screenshots'],
];

const NOTHING: PhotoFilter = { anyOf: [] };

/** The names in a library. Each list is small, however many photos there are. */
export interface LibraryNames {
  places: { id: number; city: string; country: string }[];
  albums: LibraryAlbum[];
  years: number[];
}

type Terms<Value> = { value: Value; words: string[] }[];

export interface Vocabulary {
  months: Terms<number>;
  years: Terms<number>;
  placeIds: Terms<number>;
  albumIds: Terms<string>;
  kinds: Terms<PhotoKind>;
}

export function buildVocabulary(names: LibraryNames, hemisphere: Hemisphere): Vocabulary {
  const term = <Value>(value: Value, name: string): Terms<Value>[number] => ({
    value,
    words: nameWords(name),
  });
  const seasonNames = (month: number): string =>
    seasonOf(month, hemisphere).replace('autumn', 'autumn fall');

  return {
    months: MONTHS.map((month) => term(month, `${monthName(month)} ${seasonNames(month)}`)),
    years: names.years.map((year) => term(year, String(year))),
    placeIds: names.places.map(({ id, city, country }) => term(id, `${city} ${country}`)),
    albumIds: names.albums.map(({ albumId, title }) => term(albumId, title)),
    kinds: KIND_NAMES.map(([kind, name]) => term(kind, name)),
  };
}

/** Every typed word must start some word of the photo's. Signs alone match nothing. */
export function keywordFilter(text: string, vocabulary: Vocabulary): PhotoFilter {
  const words = typedWords(text);
  if (words.length === 0) return text.trim() ? NOTHING : {};
  return { allOf: words.map((word) => wordFilter(word, vocabulary)) };
}

function wordFilter(word: string, vocabulary: Vocabulary): PhotoFilter {
  const found = <Value>(terms: Terms<Value>): Value[] =>
    uniq(terms.filter(({ words }) => hasPrefix(words, word)).map(({ value }) => value));

  const meanings: PhotoFilter[] = [
    { months: found(vocabulary.months) },
    { years: found(vocabulary.years) },
    { placeIds: found(vocabulary.placeIds) },
    { albumIds: found(vocabulary.albumIds) },
    { kinds: found(vocabulary.kinds) },
  ].filter((meaning) => Object.values(meaning).flat().length > 0);
  return meanings.length > 1 ? { anyOf: meanings } : (meanings[0] ?? NOTHING);
}
