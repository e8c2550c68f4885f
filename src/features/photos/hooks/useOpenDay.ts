import { ageLabel, spanLabel } from '@/lib/dayLabels';
import type { Day } from '@/lib/days';
import { useStackNavigation } from '@/lib/routes';
import { todayOn } from '@/lib/time';
import { accentLast } from '@/lib/words';
import { useServices } from '@/services/context';

/** Opens one whole day, or two that follow each other, as a collection. */
export function useOpenDay(): (days: Day[], coverId?: string) => void {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  return (days, coverId) => {
    const [firstDay, lastDay = firstDay] = days;
    if (!firstDay || !lastDay) return;
    navigation.push('Collection', {
      title: accentLast(spanLabel({ firstDay, lastDay })),
      reason: ageLabel(firstDay, todayOn(clock)) ?? '',
      filter: { days },
      coverId,
    });
  };
}
