import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { TabTitle } from '@/components/ui/TabTitle';
import { useHemisphere } from '@/features/preferences/api/settings.queries';
import { useProGate } from '@/features/pro/api/pro.queries';
import type { SearchChips, TabProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';

import { useShelves, useVocabulary } from '../api/search.queries';
import { Browse } from '../components/Browse';
import { CHIP_NAMES, ChipSheet } from '../components/ChipSheet';
import { Results } from '../components/Results';
import { SortResultsButton } from '../components/SortResultsButton';
import {
  chipLabels,
  describeCriteria,
  LONGEST_QUERY,
  searchFilter,
  type Criteria,
} from '../engine/criteria';

const NO_CRITERIA: Criteria = { text: '' };
const CHIPS = Object.keys(CHIP_NAMES) as (keyof SearchChips)[];

export function SearchScreen({ route }: TabProps<'Search'>): ReactNode {
  const hemisphere = useHemisphere();
  const vocabulary = useVocabulary(hemisphere);
  const shelves = useShelves();
  const gate = useProGate();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [openChip, setOpenChip] = useState<keyof SearchChips | null>(null);

  const sentChips = route.params?.chips;
  const [receivedChips, setReceivedChips] = useState<SearchChips>();
  if (sentChips && sentChips !== receivedChips) {
    setReceivedChips(sentChips);
    setCriteria({ ...NO_CRITERIA, ...sentChips });
  }

  const question = describeCriteria(criteria);
  const filter = vocabulary.data && searchFilter(criteria, vocabulary.data, hemisphere);
  const labels = chipLabels(criteria);

  function change(changes: Partial<Criteria>): void {
    setCriteria((before) => ({ ...before, ...changes }));
    setOpenChip(null);
  }

  function body(): ReactNode {
    if (question) {
      if (!filter) return <Pending what="the results" query={vocabulary} />;
      return (
        <Results question={question} filter={filter} onClear={() => setCriteria(NO_CRITERIA)} />
      );
    }
    if (!shelves.data) return <Pending what="your places and years" query={shelves} />;
    return (
      <Browse
        shelves={shelves.data}
        onChoose={(chips) => gate(() => change(chips))}
        onFavorites={() => change({ text: 'Favorites' })}
        onAllPlaces={() => gate(() => setOpenChip('place'))}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.head}>
        <TabTitle
          title="Search"
          action={!!question && filter && <SortResultsButton criteria={criteria} filter={filter} />}
        />
        <Field
          searches
          aria-label="Search photos"
          placeholder="City, month, year or album"
          maxLength={LONGEST_QUERY}
          value={criteria.text}
          onChangeText={(text) => change({ text })}
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {CHIPS.map((chip) => (
            <Chip
              key={chip}
              name={CHIP_NAMES[chip]}
              value={labels[chip]}
              onPress={() => gate(() => setOpenChip(chip))}
            />
          ))}
        </ScrollView>
      </View>
      {body()}
      {openChip && shelves.data && (
        <ChipSheet
          chip={openChip}
          chips={criteria}
          shelves={shelves.data}
          onChange={change}
          onClose={() => setOpenChip(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.lg },
  chips: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: 6 },
});
