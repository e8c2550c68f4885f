import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangePicker } from '@/components/ui/RangePicker';
import { Sheet } from '@/components/ui/Sheet';
import { useHide } from '@/features/photos/api/decisions.queries';
import { monthAndYear } from '@/lib/dayLabels';
import { monthOf, spanOfMonths, yearOf, type Day } from '@/lib/days';
import { MONTHS } from '@/lib/seasons';
import { spacing } from '@/lib/tokens';
import { useToday } from '@/services/context';

import { useLibraryYears } from '../api/library.queries';

export function HideMonthsSheet({ onClose }: { onClose(): void }): ReactNode {
  const today = useToday();
  const years = uniq([yearOf(today), ...useLibraryYears()]);
  const hide = useHide();
  // A month goes by its first day.
  const months = years
    .flatMap((year) => MONTHS.map((month) => spanOfMonths(year, month).firstDay))
    .sort()
    .reverse();
  const thisMonth = spanOfMonths(yearOf(today), monthOf(today)).firstDay;

  return (
    <Sheet title="Hide a span of months" onClose={onClose}>
      <View style={styles.gutter}>
        <RangePicker
          options={months.map((month) => ({ value: month, label: monthAndYear(month) }))}
          initial={[thisMonth, thisMonth]}
          buttonLabel={(from, to) => `Hide ${labelOf(from, to)}`}
          onPick={(from, to) => {
            const { lastDay } = spanOfMonths(yearOf(to), monthOf(to));
            hide({ kind: 'days', label: labelOf(from, to), firstDay: from, lastDay });
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}

function labelOf(from: Day, to: Day): string {
  return uniq([from, to]).map(monthAndYear).join(' to ');
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.lg } });
