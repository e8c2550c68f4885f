import { isEqual } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Pending } from '@/components/ui/Pending';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { spanLabel } from '@/lib/dayLabels';
import { spanOfYear, yearOf } from '@/lib/days';
import { spacing } from '@/lib/tokens';

import { DeckOption } from './DeckOption';
import { useDeckSources } from '../api/drift.queries';
import { STANDARD_DECK_NAMES, type Deck } from '../engine/decks';

interface Props {
  chosen: Deck;
  onChoose(deck: Deck): void;
  onClose(): void;
}

export function DeckSheet({ chosen, onChoose, onClose }: Props): ReactNode {
  const sources = useDeckSources();
  const { trips = [], years = [], albums = [] } = sources.data ?? {};

  function option(look: 'row' | 'cover' | 'box', deck: Deck, note?: string): ReactElement {
    return (
      <DeckOption
        key={JSON.stringify(deck)}
        deck={deck}
        look={look}
        note={note}
        isChosen={isEqual(deck, chosen)}
        onChoose={onChoose}
      />
    );
  }

  return (
    <Sheet title="Choose a deck" height="100%" onClose={onClose}>
      <FlatList
        data={albums}
        renderItem={({ item }) =>
          option('row', { title: item.title, filter: { albumIds: [item.albumId] } })
        }
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.gutter}
        ListHeaderComponent={
          <>
            {STANDARD_DECK_NAMES.map((name) => option('row', { name }))}
            {!sources.data && <Pending what="your trips and albums" query={sources} />}
            <Rail
              title="Trips"
              items={trips}
              render={(trip) =>
                option(
                  'cover',
                  { title: trip.place ?? spanLabel(trip), filter: trip.filter },
                  String(yearOf(trip.firstDay)),
                )
              }
            />
            <Rail
              title="Years"
              items={years}
              render={(year) =>
                option('box', { title: String(year), filter: { spans: [spanOfYear(year)] } })
              }
            />
            {albums.length > 0 && <SectionTitle title="Albums" />}
          </>
        }
      />
    </Sheet>
  );
}

function Rail<Item>({
  title,
  items,
  render,
}: {
  title: string;
  items: Item[];
  render(item: Item): ReactElement;
}): ReactNode {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => render(item)}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={[styles.gutter, styles.spaced]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  rail: { marginHorizontal: -spacing.lg },
  spaced: { gap: spacing.sm },
});
