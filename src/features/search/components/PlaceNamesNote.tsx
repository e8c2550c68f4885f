import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useChoosePlaceNames, useIndexStatus } from '@/features/indexing/api/indexing.queries';
import { PLACE_NAMES_DISCLOSURE } from '@/features/indexing/components/disclosure';
import { useSetting } from '@/features/preferences/api/settings.queries';

/** Says why places are missing, when they are. */
export function PlaceNamesNote({ hasPlaces }: { hasPlaces: boolean }): ReactNode {
  const areOn = useSetting('placeNames') === 'on';
  const step = useIndexStatus().progress?.step;
  const areArriving =
    useSetting('firstIndex') !== 'done' || step === 'locations' || step === 'names';
  const choosePlaceNames = useChoosePlaceNames();

  if (!areOn) {
    return (
      <Banner
        text={`Place names are off. ${PLACE_NAMES_DISCLOSURE}`}
        action={{ label: 'Turn on', onPress: () => choosePlaceNames(true) }}
      />
    );
  }
  if (areArriving) return <Banner text="Place names are still arriving." />;
  return (
    !hasPlaces && (
      <Banner text="No places yet. They need photos with a location, and a connection." />
    )
  );
}
