import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Pending } from '@/components/ui/Pending';
import { countOf, outOf } from '@/lib/words';

import { useDeckProgress } from '../api/drift.queries';
import type { Deck } from '../engine/decks';

interface Props {
  deck: Deck;
  canUndo: boolean;
  onReplaySkipped(): void;
  onChooseDeck(): void;
  onUndo(): void;
}

export function DeckEnd({
  deck,
  canUndo,
  onReplaySkipped,
  onChooseDeck,
  onUndo,
}: Props): ReactNode {
  const query = useDeckProgress(deck);
  if (!query.data) return <Pending what="this deck" query={query} />;

  const { sorted, total } = query.data;
  const skipped = total - sorted;
  const words =
    total === 0
      ? { title: 'Nothing to sort', text: 'This deck has no photos right now.' }
      : {
          title: skipped > 0 ? 'That’s the whole deck' : 'All sorted',
          text: `${outOf(sorted, total)} sorted.`,
        };

  return (
    <Message icon={total === 0 ? 'albums-outline' : 'checkmark-done'} {...words}>
      {skipped > 0 && (
        <Button label={`See ${countOf(skipped, 'skipped photo')}`} onPress={onReplaySkipped} />
      )}
      <Button
        kind={skipped > 0 ? 'secondary' : 'primary'}
        label="Choose another deck"
        onPress={onChooseDeck}
      />
      {canUndo && <Button kind="plain" icon="arrow-undo-outline" label="Undo" onPress={onUndo} />}
    </Message>
  );
}
