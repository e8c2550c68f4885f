import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { usePhotoCount } from '@/features/photos/api/photos.queries';
import type { Photo } from '@/features/photos/engine/photo';
import { useOpenDay } from '@/features/photos/hooks/useOpenDay';
import { useProGate } from '@/features/pro/api/pro.queries';
import { yearOf } from '@/lib/days';
import { useStackNavigation, type SearchChips } from '@/lib/routes';
import { countOf } from '@/lib/words';

import { HideSheet } from './HideSheet';

export function DetailRows({ photo }: { photo: Photo }): ReactNode {
  const { day, city, placeId } = photo;
  const navigation = useStackNavigation();
  const gate = useProGate();
  const openDay = useOpenDay();
  const days = compact([day]);
  const dayCount = usePhotoCount('home', { days });
  const [isHiding, setIsHiding] = useState(false);

  const chips: SearchChips = {
    place: city && placeId ? { name: city, placeIds: [placeId] } : undefined,
    years: day ? { from: yearOf(day), to: yearOf(day) } : undefined,
  };
  const likeness = compact([chips.place?.name, chips.years?.from]).join(', ');

  return (
    <>
      {likeness !== '' && (
        <ListRow
          icon="search-outline"
          label="View similar"
          value={likeness}
          opens
          onPress={() =>
            gate(() =>
              navigation.navigate('Tabs', { screen: 'Search', params: { chips } }, { pop: true }),
            )
          }
        />
      )}
      {day !== null && dayCount !== 0 && (
        <ListRow
          icon="calendar-clear-outline"
          label="See that day"
          value={dayCount === undefined ? undefined : countOf(dayCount, 'photo')}
          opens
          onPress={() => openDay(days, photo.assetId)}
        />
      )}
      {photo.isHidden && (
        <ListRow
          icon="eye-outline"
          label="Hidden"
          value="Show again"
          opens
          onPress={() => navigation.navigate('HiddenPhotos')}
        />
      )}
      <ListRow
        icon="eye-off-outline"
        label={photo.isHidden ? 'Hide more' : 'Hide'}
        value="Stays in your library"
        onPress={() => setIsHiding(true)}
      />
      {isHiding && <HideSheet photo={photo} onClose={() => setIsHiding(false)} />}
    </>
  );
}
