import type { ReactNode } from 'react';

import { Message } from '@/components/ui/Message';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/features/preferences/api/settings.queries';
import { countOf } from '@/lib/words';

import { useAlbums, useExcludeAlbum } from '../api/library.queries';
import { ListPage } from '../components/ListPage';

export function ExcludedAlbumsScreen(): ReactNode {
  const excludedIds = useSetting('excludedAlbumIds');
  const { mutate: exclude, variables: wish, isPending } = useExcludeAlbum();
  return (
    <ListPage
      title="Excluded albums"
      intro="Turn an album on to keep its photos out of Tideline altogether, Search included."
      query={useAlbums()}
      keyOf={({ albumId }) => albumId}
      empty={
        <Message
          icon="folder-outline"
          title="No albums"
          text="Albums appear here when Tideline has access to your whole library."
        />
      }
      renderRow={({ albumId, title, size }) => (
        <SwitchRow
          label={title}
          detail={countOf(size, 'photo')}
          isOn={
            isPending && wish.albumId === albumId ? wish.isExcluded : excludedIds.includes(albumId)
          }
          onChange={(isExcluded) => exclude({ albumId, isExcluded })}
        />
      )}
    />
  );
}
