import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Message } from '@/components/ui/Message';
import { Pending } from '@/components/ui/Pending';

import type { Photo } from '../engine/photo';

/** For a screen about one photo, while that is loading, has failed to, or is gone. */
export function AbsentPhoto({ query }: { query: UseQueryResult<Photo | null> }): ReactNode {
  if (query.data !== null) return <Pending what="this photo" query={query} />;
  return (
    <Message
      icon="image-outline"
      title="This photo is gone"
      text="It was deleted, or Tideline can no longer see it."
    />
  );
}
