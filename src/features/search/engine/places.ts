import { compact, countBy, groupBy, orderBy, sumBy } from 'es-toolkit';

import { hasPrefix, nameWords, typedWords } from './words';

export interface PlaceCount {
  id: number;
  city: string;
  region: string;
  country: string;
  countryCode: string;
  count: number;
  /** Null when none of its photos may be shown unasked. */
  coverId: string | null;
}

export interface PlaceChoice {
  key: string;
  name: string;
  /** Where it is, with the region when that is what tells two cities apart. */
  detail: string;
  placeIds: number[];
  count: number;
  coverId: string | null;
}

/** Most photos first. */
export function cityChoices(places: PlaceCount[]): PlaceChoice[] {
  const fullName = ({ city, country }: PlaceCount): string => `${city}, ${country}`;
  const namesakes = countBy(places, fullName);
  const cities = places.filter((place) => place.city);
  return orderBy(cities, ['count'], ['desc']).map((place) => ({
    key: `city ${place.id}`,
    name: place.city,
    detail: compact([namesakes[fullName(place)] !== 1 && place.region, place.country]).join(', '),
    placeIds: [place.id],
    count: place.count,
    coverId: place.coverId,
  }));
}

export function countryChoices(places: PlaceCount[]): PlaceChoice[] {
  const placesByCountry = groupBy(
    places.filter((place) => place.country),
    (place) => place.countryCode || place.country,
  );
  const countries = Object.entries(placesByCountry).map(([code, inCountry]) => ({
    key: `country ${code}`,
    name: inCountry[0]?.country ?? code,
    detail: 'Country',
    placeIds: inCountry.map((place) => place.id),
    count: sumBy(inCountry, (place) => place.count),
    coverId: inCountry.find((place) => place.coverId)?.coverId ?? null,
  }));
  return orderBy(countries, ['count'], ['desc']);
}

export function filterChoices(choices: PlaceChoice[], text: string): PlaceChoice[] {
  const typed = typedWords(text);
  return choices.filter(({ name, detail }) =>
    typed.every((word) => hasPrefix(nameWords(`${name} ${detail}`), word)),
  );
}
