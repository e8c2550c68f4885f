import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Message } from '@/components/ui/Message';
import { TextButton } from '@/components/ui/TextButton';
import { useUnhide } from '@/features/photos/api/decisions.queries';
import type { HiddenItem } from '@/features/photos/api/hidden.api';
import { useStackNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';

import { useHiddenItems } from '../api/library.queries';
import { HideMonthsSheet } from '../components/HideMonthsSheet';
import { ListPage } from '../components/ListPage';

const KINDS: Record<HiddenItem['kind'], { icon: IconName; detail: string }> = {
  photo: { icon: 'image-outline', detail: 'A photo' },
  days: { icon: 'calendar-clear-outline', detail: 'Everything taken then' },
  place: { icon: 'location-outline', detail: 'Everything within 15 km' },
};

/** Lists no thumbnails: these are the photos that the user asked not to come across. */
export function HiddenPhotosScreen(): ReactNode {
  const navigation = useStackNavigation();
  const unhide = useUnhide();
  const [isPickingMonths, setIsPickingMonths] = useState(false);
  return (
    <ListPage
      title="Hidden photos"
      intro="These stay off Home, Drift and the widget. Search still finds them."
      query={useHiddenItems()}
      keyOf={({ id }) => String(id)}
      empty={
        <Message
          icon="eye-off-outline"
          title="Nothing is hidden"
          text="Hide a photo, its day or its place from the photo’s page, or hide whole months here."
        />
      }
      renderRow={({ id, kind, label, assetId }) => (
        <ListRow
          {...KINDS[kind]}
          label={label}
          trailing={
            <>
              {assetId !== null && (
                <TextButton
                  quiet
                  label="View"
                  aria-label={`View ${label}`}
                  onPress={() => navigation.push('Detail', { assetId })}
                />
              )}
              <TextButton
                label="Unhide"
                aria-label={`Unhide ${label}`}
                onPress={() => unhide(id)}
              />
            </>
          }
        />
      )}
    >
      <Button
        label="Hide a span of months"
        onPress={() => setIsPickingMonths(true)}
        style={styles.button}
      />
      {isPickingMonths && <HideMonthsSheet onClose={() => setIsPickingMonths(false)} />}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
