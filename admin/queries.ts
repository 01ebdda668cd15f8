import { QueryClient, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ItemKind } from '../src/domain/admin/draft';
import type { DraftEntry, Publication } from '../src/domain/admin/protocol';
import type { AdminClient } from './client';
import { useSession } from './session/session';

export type Draft = { [Kind in ItemKind]: DraftEntry<Kind>[] };

const STALE_TIME_MS = 30_000;
const [DRAFT, REVIEW, HISTORY] = [{ queryKey: ['draft'] }, { queryKey: ['review'] }, { queryKey: ['history'] }];

export function createQueryClient(): QueryClient {
  // The default `networkMode` pauses requests while offline, so no error would be shown.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: { queries: { networkMode, retry: false, staleTime: STALE_TIME_MS }, mutations: { networkMode } },
  });
}

async function fetchDraft(client: AdminClient): Promise<Draft> {
  const [exercises, programmes] = await Promise.all([client.list('exercises'), client.list('programmes')]);
  return { exercises, programmes };
}

export function useDraft() {
  const { client } = useSession();
  return useQuery({ ...DRAFT, queryFn: () => fetchDraft(client) });
}

export function useDraftCache() {
  const queryClient = useQueryClient();
  return {
    /** Replaces the cached item with `entry`, or removes it if `entry` is undefined, without a refetch. */
    replace(kind: ItemKind, id: string, entry?: DraftEntry) {
      void queryClient.cancelQueries(DRAFT);
      queryClient.setQueryData<Draft>(
        DRAFT.queryKey,
        (draft) =>
          draft && {
            ...draft,
            [kind]: [...draft[kind].filter(({ item }) => item.id !== id), ...(entry ? [entry] : [])],
          },
      );
      void queryClient.invalidateQueries(REVIEW);
    },
    refetch: () => queryClient.invalidateQueries(DRAFT),
  };
}

export function useReview(options?: { refetchOnMount: 'always' }) {
  const { client } = useSession();
  return useQuery({ ...REVIEW, ...options, queryFn: client.review });
}

export function useHistory() {
  const { client } = useSession();
  return useInfiniteQuery({
    ...HISTORY,
    queryFn: ({ pageParam }) => client.publications(pageParam),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam(page) {
      const oldest = page.at(-1)?.number ?? 1;
      return oldest > 1 ? oldest : null;
    },
    select: ({ pages }) => pages.flat(),
    refetchOnMount: 'always',
  });
}

/** Publishes or rolls back. Queries are invalidated on errors too, because a conflict means they are stale. */
export function usePublicationMutation<Input>(mutationFn: (input: Input) => Promise<Publication>) {
  const queryClient = useQueryClient();
  const onSettled = () => Promise.all([REVIEW, HISTORY].map((query) => queryClient.invalidateQueries(query)));
  return useMutation({ mutationFn, onSettled });
}
