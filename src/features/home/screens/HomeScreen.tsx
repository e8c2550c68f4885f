import type { ReactNode } from 'react';

import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { useHideSplash } from '@/lib/useHideSplash';

import { useEdition, useNewHeroOnForeground } from '../api/home.queries';
import { EmptyHome } from '../components/EmptyHome';
import { FrontPage } from '../components/FrontPage';

export function HomeScreen(): ReactNode {
  const query = useEdition();
  const edition = query.data;
  useNewHeroOnForeground();
  // A hero lifts the splash itself, once its photo is drawn.
  useHideSplash(query.isError || edition?.collection === null);

  if (!edition) {
    return (
      <Screen tone="dark">
        <Pending what="today’s photos" query={query} />
      </Screen>
    );
  }
  return edition.collection ? <FrontPage latest={edition} /> : <EmptyHome />;
}
