import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { countPhotos } from '@/features/photos/api/photos.api';
import { visibleOn } from '@/features/photos/api/visibility.sql';
import { useStackNavigation } from '@/lib/routes';
import { useServices } from '@/services/context';

import { assetIdInLink, isPhotoLink } from '../engine/photoLink';

/** Opens the photo that was tapped on a widget, or Home when there is no such photo. */
export function useWidgetLinks(): void {
  const { db, links } = useServices();
  const navigation = useStackNavigation();

  useEffect(() => {
    async function follow(url: string | null): Promise<void> {
      if (!url || !isPhotoLink(url)) return;
      const assetId = assetIdInLink(url);
      if (assetId && (await countPhotos(db, visibleOn('widget', { assetIds: [assetId] }))) > 0) {
        // On iOS, a screen pushed over a modal one would become a sheet.
        navigation.popTo('Tabs');
        navigation.navigate('Detail', { assetId });
      } else {
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      }
    }
    // If a link can't be followed, the app simply stays where it is.
    const unsubscribe = links.subscribe((url) => void follow(url).catch(noop));
    links.getInitial().then(follow).catch(noop);
    return unsubscribe;
  }, [db, links, navigation]);
}
