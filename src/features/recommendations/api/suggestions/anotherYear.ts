import { uniq } from 'es-toolkit';

import { addDays, monthOf, sameDateIn, yearOf } from '@/lib/days';
import { shuffled } from '@/lib/random';
import { countOf } from '@/lib/words';

import { firstThatWorks, type Idea, type SuggestionKind } from './scout';
import { isInSeason } from '../../engine/occasion';
import { thisSeasonOnce } from '../../engine/reasons';
import { seasonTheme } from '../../engine/themes/season';
import { HALF_WEEK } from '../../engine/tripStory';

export const suggestThisWeek: SuggestionKind = (scout) => {
  const { today, census } = scout;
  const years = census
    .filter(({ year, month }) => month === monthOf(today) && year < yearOf(today))
    .map((tally) => tally.year);

  const ideas = uniq(years).map((year) => {
    const middle = sameDateIn(year, today);
    const week = { firstDay: addDays(middle, -HALF_WEEK), lastDay: addDays(middle, HALF_WEEK) };
    return {
      title: { lead: 'This week in', accent: String(year) },
      filter: { spans: [week], years: [year] },
      reason: () => `The same days, ${countOf(yearOf(today) - year, 'year')} ago`,
    };
  });
  return firstThatWorks(scout, shuffled(ideas, scout.random));
};

export const suggestThisSeason: SuggestionKind = (scout) => {
  const inSeason = scout.census.filter((tally) => isInSeason(tally.month, scout));
  const ideas = seasonTheme(inSeason, scout).map((subject): Idea => ({
    ...subject,
    reason: (photos) => thisSeasonOnce(photos, scout),
  }));
  return firstThatWorks(scout, shuffled(ideas, scout.random));
};
