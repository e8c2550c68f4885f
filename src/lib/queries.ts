import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';

/**
 * What a write can change. A query names the topics that it reads and a mutation those that it
 * writes, so features keep each other fresh without knowing each other's keys.
 */
export type Topic = 'photos' | 'names' | 'marks' | 'favorites' | 'drift' | 'hero' | 'settings';

/** All that decides whether a photo may appear. */
export const VISIBILITY_TOPICS: Topic[] = ['photos', 'marks'];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads: Topic[] };
    mutationMeta: { writes?: Topic[]; failure?: string };
  }
}

/** Refetches what is on screen and reads one of these topics. The rest waits until it is shown. */
export async function announce(client: QueryClient, topics: Topic[]): Promise<void> {
  const predicate = (query: Query): boolean =>
    topics.some((topic) => query.meta?.reads.includes(topic));
  // A first fetch that is under way would otherwise be kept, though it began before the write.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

export function createQueryClient(onFailure: (message: string, error: Error) => void): QueryClient {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, { meta }) {
        if (meta?.failure) onFailure(meta.failure, error);
      },
      onSettled(_data, _error, _variables, _context, { meta }) {
        void announce(client, meta?.writes ?? []);
      },
    }),
  });
  return client;
}
