import { partition } from 'es-toolkit';

import { readTrips } from '@/features/indexing/api/trips.api';
import type { Trip } from '@/features/indexing/engine/trips';
import { daysBetween, monthOf, type Day } from '@/lib/days';
import { weightedOrder } from '@/lib/random';

import { firstThatWorks, type Idea, type SuggestionKind } from './scout';
import { isInSeason } from '../../engine/occasion';
import { nextAnniversary, tripReason, tripTitle } from '../../engine/tripStory';

const TOO_RECENT_DAYS = 30;
/** A trip offered any nearer its anniversary would be resting when that comes. */
const SAVED_FOR_ANNIVERSARY_DAYS = 30;
const IN_SEASON_WEIGHT = 5;

export const suggestTrip: SuggestionKind = async (scout) => {
  const { today } = scout;
  const trips = weightedOrder(
    (await readTrips(scout.reader)).filter(
      (trip) => daysBetween(trip.lastDay, today) > TOO_RECENT_DAYS,
    ),
    (trip) => (isInSeason(monthOf(trip.firstDay), scout) ? IN_SEASON_WEIGHT : 1),
    scout.random,
  ).map((trip) => ({ trip, ...nextAnniversary(trip, today) }));

  const [due, others] = partition(trips, ({ isThisWeek }) => isThisWeek);
  const spare = others.filter(({ daysAhead }) => daysAhead > SAVED_FOR_ANNIVERSARY_DAYS);
  return firstThatWorks(
    scout,
    [...due, ...spare].map(({ trip }) => ideaFor(trip, today)),
  );
};

function ideaFor(trip: Trip, today: Day): Idea {
  return {
    title: tripTitle(trip),
    filter: trip.filter,
    place: trip.place,
    reason: () => tripReason(trip, today),
  };
}
