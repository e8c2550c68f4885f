import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useHide } from '@/features/photos/api/decisions.queries';
import type { ThingToHide } from '@/features/photos/api/hidden.api';
import { assetIdsOf, type Photo } from '@/features/photos/engine/photo';
import { dateOf, shortPlace } from '@/features/photos/engine/photoLabels';
import { spanOfDay } from '@/lib/days';
import { spacing } from '@/lib/tokens';
import { countOf, dotted } from '@/lib/words';

import { useSimilarShots } from '../api/detail.queries';

export function HideSheet({ photo, onClose }: { photo: Photo; onClose(): void }): ReactNode {
  const { day, lat, lon } = photo;
  const similarShots = useSimilarShots(photo);
  const hide = useHide();
  const date = dateOf(photo);

  function choose(thing: ThingToHide): void {
    hide({ ...thing, assetIds: assetIdsOf([photo, ...similarShots]) });
    onClose();
  }

  return (
    <Sheet title="Hide" onClose={onClose}>
      <View style={styles.choices}>
        <Text variant="small" color="secondary" centered style={styles.note}>
          Gone from Home, Drift and the widget. Still in your library and in Search.
        </Text>
        <ListRow
          icon="image-outline"
          label="This photo"
          detail={
            similarShots.length > 0
              ? `With ${countOf(similarShots.length, 'similar shot')}`
              : undefined
          }
          onPress={() =>
            choose({
              kind: 'photo',
              label: dotted(shortPlace(photo), date),
            })
          }
        />
        {day !== null && (
          <ListRow
            icon="calendar-clear-outline"
            label="This day"
            detail={date}
            onPress={() => choose({ kind: 'days', label: date, ...spanOfDay(day) })}
          />
        )}
        {lat !== null && lon !== null && (
          <ListRow
            icon="location-outline"
            label="This place"
            detail={dotted(photo.city, 'Everything within 15 km')}
            onPress={() =>
              choose({ kind: 'place', label: photo.city ?? `The place of ${date}`, lat, lon })
            }
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.xl },
  note: { marginBottom: spacing.sm },
});
