import { countBy, groupBy, maxBy, meanBy, memoize, range, uniq } from 'es-toolkit';

import { dayNumber, type Day } from '@/lib/days';
import type { Coordinates } from '@/lib/geo';

const AREAS_A_DEGREE = 4;
const WEEKS_IN_180_DAYS = 26;
/** Fewer weeks than this could be one long holiday in an otherwise empty half year. */
const LEAST_WEEKS_AT_HOME = 3;

/** The photos taken in one cell on one day. */
export interface Visit extends Coordinates {
  day: Day;
  cellId: number;
  photos: number;
}

interface Area extends Coordinates {
  weeks: number[];
}

/**
 * Tells where the user lived around a day: the area photographed in the most weeks of the half
 * year before, and the same for the half year after. Where neither shows a home, it is the area
 * with the most weeks of all.
 */
export function homeFinder(visits: Visit[]): (day: Day) => Coordinates[] {
  const areas = areasOf(visits);
  const areasByWeek = groupBy(
    areas.flatMap((area, index) => area.weeks.map((week) => ({ week, index }))),
    (stay) => stay.week,
  );

  const homeFrom = (firstWeek: number): Area[] => {
    const stays = range(firstWeek, firstWeek + WEEKS_IN_180_DAYS).flatMap(
      (week) => areasByWeek[week] ?? [],
    );
    const weeksByArea = Object.entries(countBy(stays, (stay) => stay.index));
    const [index, weeks = 0] = maxBy(weeksByArea, ([, count]) => count) ?? [];
    const area = areas[Number(index)];
    return area && weeks >= LEAST_WEEKS_AT_HOME ? [area] : [];
  };

  const homesAround = memoize((week: number) => {
    const homes = uniq([...homeFrom(week - WEEKS_IN_180_DAYS), ...homeFrom(week + 1)]);
    return homes.length > 0 ? homes : areas.slice(0, 1);
  });
  return (day) => homesAround(weekOf(day));
}

/** Most weeks first, which also settles ties. */
function areasOf(visits: Visit[]): Area[] {
  const visitsByArea = groupBy(
    visits,
    ({ lat, lon }) => `${Math.round(lat * AREAS_A_DEGREE)},${Math.round(lon * AREAS_A_DEGREE)}`,
  );
  return Object.values(visitsByArea)
    .map((areaVisits) => ({
      lat: meanBy(areaVisits, (visit) => visit.lat),
      lon: meanBy(areaVisits, (visit) => visit.lon),
      weeks: uniq(uniq(areaVisits.map((visit) => visit.day)).map(weekOf)),
    }))
    .sort((one, other) => other.weeks.length - one.weeks.length);
}

function weekOf(day: Day): number {
  return Math.floor(dayNumber(day) / 7);
}
