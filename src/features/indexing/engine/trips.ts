import { groupBy, mapValues, maxBy, partition, sumBy } from 'es-toolkit';

import { dayNumber, type Day, type DaySpan } from '@/lib/days';
import { kilometersBetween } from '@/lib/geo';
import type { PhotoFilter } from '@/lib/photoFilter';
import { splitWhere } from '@/lib/runs';

import { homeFinder, type Visit } from './homes';

const AWAY_KILOMETERS = 100;
/** A trip goes on through this many days without a located photo. */
const LONGEST_SILENCE = 3;
/** A lone photo this far from everything in the days around it was taken by someone else. */
const STRAY_KILOMETERS = 300;

export interface FoundTrip extends DaySpan {
  photosByCell: Record<number, number>;
}

export interface Trip extends DaySpan {
  /** Null while no city or country holds most of its photos. */
  place: string | null;
  /** Its days, without what was taken at home before leaving or after coming back. */
  filter: PhotoFilter;
}

interface AwayDay {
  day: Day;
  number: number;
  visits: Visit[];
  /** Photos taken near home on all the days before this one that were spent wholly there. */
  homePhotosBefore: number;
  hasHomePhotos: boolean;
}

/** Two or more days far from home. Visits come oldest first. */
export function findTrips(visits: Visit[]): FoundTrip[] {
  const days = awayDays(visits).filter((day, index, all) => !isStray(day, neighbors(all, index)));
  return splitWhere(days, (day, { last }) => !areOnOneTrip(last, day))
    .filter(({ items }) => isTrip(items))
    .map(({ items, first, last }) => {
      const visitsByCell = groupBy(
        items.flatMap((day) => day.visits),
        (visit) => visit.cellId,
      );
      return {
        firstDay: first.day,
        lastDay: last.day,
        photosByCell: mapValues(visitsByCell, photosIn),
      };
    });
}

/** The city with most of a trip's photos, else the country. */
export function tripPlace(
  stops: { city: string | null; country: string | null; photos: number }[],
): string | null {
  for (const level of ['city', 'country'] as const) {
    const stopsByName = Object.entries(groupBy(stops, (stop) => stop[level] ?? ''));
    const [name, busiest = []] = maxBy(stopsByName, ([, named]) => photosIn(named)) ?? [];
    if (name && photosIn(busiest) > photosIn(stops) / 2) return name;
  }
  return null;
}

function awayDays(visits: Visit[]): AwayDay[] {
  const homesOn = homeFinder(visits);
  const days: AwayDay[] = [];
  let homePhotosBefore = 0;

  for (const [day, dayVisits] of Object.entries(groupBy(visits, (visit) => visit.day))) {
    const homes = homesOn(day);
    const [away, atHome] = partition(dayVisits, (visit) =>
      homes.every((home) => kilometersBetween(home, visit) >= AWAY_KILOMETERS),
    );
    if (away.length === 0) {
      homePhotosBefore += photosIn(atHome);
    } else {
      const hasHomePhotos = atHome.length > 0;
      days.push({ day, number: dayNumber(day), visits: away, homePhotosBefore, hasHomePhotos });
    }
  }
  return days;
}

function neighbors(days: AwayDay[], index: number): AwayDay[] {
  return days.slice(Math.max(0, index - LONGEST_SILENCE), index + LONGEST_SILENCE + 1);
}

function isStray(day: AwayDay, around: AwayDay[]): boolean {
  const [visit] = day.visits;
  if (!visit || photosIn(day.visits) > 1) return false;
  return around
    .filter((other) => other !== day && silenceBetween(day, other) <= LONGEST_SILENCE)
    .flatMap((other) => other.visits)
    .every((other) => kilometersBetween(visit, other) > STRAY_KILOMETERS);
}

/** One photo from home in between may be a friend's. Two mean that the user was back. */
function areOnOneTrip(earlier: AwayDay, later: AwayDay): boolean {
  const homePhotosBetween = later.homePhotosBefore - earlier.homePhotosBefore;
  return silenceBetween(earlier, later) <= LONGEST_SILENCE && homePhotosBetween < 2;
}

/** A photo a day from afar, while the user shoots at home, is somebody else's holiday. */
function isTrip(days: AwayDay[]): boolean {
  return days.length >= 2 && days.some((day) => !day.hasHomePhotos || photosIn(day.visits) > 1);
}

function silenceBetween(one: AwayDay, other: AwayDay): number {
  return Math.abs(one.number - other.number) - 1;
}

function photosIn(stops: { photos: number }[]): number {
  return sumBy(stops, (stop) => stop.photos);
}
