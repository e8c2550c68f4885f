import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RangePicker } from '@/components/ui/RangePicker';
import { Sheet } from '@/components/ui/Sheet';
import { ORIENTATIONS } from '@/features/photos/engine/photo';
import type { SearchChips } from '@/lib/routes';
import { SEASONS } from '@/lib/seasons';
import { spacing } from '@/lib/tokens';

import { PlaceList } from './PlaceList';
import type { Shelves } from '../api/search.api';

const SHORT_LISTS = { season: SEASONS, orientation: ORIENTATIONS };

export const CHIP_NAMES: Record<keyof SearchChips, string> = {
  place: 'Place',
  season: 'Season',
  years: 'Year',
  orientation: 'Orientation',
};

interface Props {
  chip: keyof SearchChips;
  chips: SearchChips;
  shelves: Shelves;
  onChange(change: SearchChips): void;
  onClose(): void;
}

/** The choices behind one chip. */
export function ChipSheet({ chip, chips, shelves, onChange, onClose }: Props): ReactNode {
  const title = CHIP_NAMES[chip];
  if (chip === 'place') {
    return (
      <Sheet title={title} height="100%" onClose={onClose}>
        <PlaceList
          places={shelves.places}
          chosen={chips.place}
          onChoose={(place) => onChange({ place })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.choices}>
        {chip === 'years' ? (
          <YearRange
            years={shelves.years.map(({ year }) => String(year))}
            chosen={chips.years}
            onChoose={(years) => onChange({ years })}
          />
        ) : (
          [undefined, ...SHORT_LISTS[chip]].map((value) => (
            <ChoiceRow
              key={value ?? 'any'}
              label={value ? capitalize(value) : `Any ${chip}`}
              isChosen={chips[chip] === value}
              onChoose={() => onChange({ [chip]: value })}
            />
          ))
        )}
      </View>
    </Sheet>
  );
}

interface YearRangeProps {
  /** Newest first. */
  years: string[];
  chosen: SearchChips['years'];
  onChoose(range: SearchChips['years']): void;
}

function YearRange({ years, chosen, onChoose }: YearRangeProps): ReactNode {
  return (
    <>
      {years.length > 0 && (
        <RangePicker
          options={years.map((year) => ({ value: year, label: year }))}
          initial={[String(chosen?.from ?? years.at(-1)), String(chosen?.to ?? years[0])]}
          buttonLabel={(from, to) => (from === to ? `Show ${from}` : `Show ${from} to ${to}`)}
          onPick={(from, to) => onChoose({ from: Number(from), to: Number(to) })}
        />
      )}
      <Button kind="plain" label="Any year" onPress={() => onChoose(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({ choices: { paddingHorizontal: spacing.xl } });
