import type { ReactNode } from 'react';

import { haptics } from '@/lib/haptics';

import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

interface Props extends RowContent {
  isChosen: boolean;
  onChoose(): void;
}

export function ChoiceRow({ isChosen, onChoose, ...content }: Props): ReactNode {
  return (
    <ListRow
      {...content}
      role="radio"
      aria-checked={isChosen}
      trailing={isChosen && <Icon name="checkmark-circle" />}
      onPress={() => {
        haptics.select();
        onChoose();
      }}
    />
  );
}
