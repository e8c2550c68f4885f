import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIndexedCount, useIndexStatus } from '@/features/indexing/api/indexing.queries';
import { describeProgress } from '@/features/indexing/engine/job';
import { countOf } from '@/lib/words';

import { useReindex } from '../api/library.queries';

export function ReindexRow(): ReactNode {
  const reindex = useReindex();
  const { progress } = useIndexStatus();
  const count = useIndexedCount();
  return (
    <>
      <ListRow
        icon="sync-outline"
        label="Re-index library"
        detail={progress && describeProgress(progress)}
        value={progress || count === undefined ? undefined : countOf(count, 'photo')}
        onPress={reindex.run}
      />
      {progress && <ProgressBar done={progress.done} total={progress.total} />}
    </>
  );
}
