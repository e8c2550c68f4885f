import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { adviceFor } from '@/lib/errors';

import {
  useIndexer,
  useIndexStatus,
  useLibraryAccess,
  useManageSelection,
} from '../api/indexing.queries';

/** Says so when the app sees less than the whole library, and offers the way to mend that. */
export function LibraryBanner(): ReactNode {
  const { failure } = useIndexStatus();
  const { level } = useLibraryAccess();
  const indexer = useIndexer();
  const manageSelection = useManageSelection();

  if (failure) {
    return (
      <Banner
        text={`Couldn’t read all of your library. ${adviceFor(failure.error)}`}
        action={{ label: 'Retry', onPress: () => void indexer.rescan() }}
      />
    );
  }
  return (
    level === 'limited' && (
      <Banner
        text="Only selected photos are visible"
        action={{ label: 'Manage', onPress: manageSelection }}
      />
    )
  );
}
