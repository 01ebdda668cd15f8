import {
  keepPreviousData,
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { ItemReference } from '../src/domain/admin/item';
import { MEDIA_TOKEN_LIFETIME_MS } from '../src/domain/mediaAccess';
import { isNewItemId } from './route';
import { useSession } from './session/session';

const OVERVIEW_STALE_TIME_MS = 30_000;
const MEDIA_TOKEN_RENEWAL_MS = MEDIA_TOKEN_LIFETIME_MS / 2;
const [OVERVIEW_KEY, REVIEW_KEY, HISTORY_KEY] = [['overview'], ['review'], ['history']];
export const DRAFT_DIFF_KEY = ['draftDiff'];

/** Fetched when a page opens and not silently afterwards, so that an editor acts on exactly what they have read. */
const PAGE_SNAPSHOT_OPTIONS = { gcTime: 0, staleTime: Infinity };

export function createQueryClient(): QueryClient {
  // The default `networkMode` pauses requests while offline, so no error would be shown.
  const networkMode = 'always';
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode, retry: false }, mutations: { networkMode } },
    mutationCache: new MutationCache({
      // Also after an error, because a conflict or a lost role means that these queries are stale.
      onSettled() {
        for (const queryKey of [OVERVIEW_KEY, REVIEW_KEY, HISTORY_KEY])
          void queryClient.invalidateQueries({ queryKey });
      },
    }),
  });
  return queryClient;
}

export function useOverviewQuery() {
  const { client } = useSession();
  return useQuery({ queryKey: OVERVIEW_KEY, queryFn: client.getOverview, staleTime: OVERVIEW_STALE_TIME_MS });
}

export const getEntryQueryKey = ({ kind, id }: ItemReference) => ['entry', kind, id];

/** The data is null for an item that is new or not in the draft. */
export function useEntryQuery(reference: ItemReference) {
  const { client } = useSession();
  return useQuery({
    queryKey: getEntryQueryKey(reference),
    queryFn: () => (isNewItemId(reference.id) ? null : client.getEntry(reference)),
    gcTime: 0,
  });
}

export function useMediaIdsQuery({ enabled }: { enabled: boolean }) {
  const { client } = useSession();
  return useQuery({ queryKey: ['mediaIds'], queryFn: client.listMediaIds, enabled, ...PAGE_SNAPSHOT_OPTIONS });
}

export function useMediaTokenQuery() {
  const { client, getMediaUrl } = useSession();
  return useQuery({
    queryKey: ['mediaToken'],
    queryFn: client.getMediaToken,
    enabled: getMediaUrl !== null,
    staleTime: MEDIA_TOKEN_RENEWAL_MS,
    refetchInterval: MEDIA_TOKEN_RENEWAL_MS,
  });
}

export function useReviewQuery() {
  const { client } = useSession();
  return useQuery({ queryKey: REVIEW_KEY, queryFn: client.review, ...PAGE_SNAPSHOT_OPTIONS });
}

export function useDraftDiffQuery(params: { reviewed: string; offset: number }) {
  const { client } = useSession();
  return useQuery({
    queryKey: [...DRAFT_DIFF_KEY, params],
    queryFn: () => client.diffDraft(params),
    placeholderData: keepPreviousData,
    ...PAGE_SNAPSHOT_OPTIONS,
  });
}

export function usePublicationDiffQuery(number: number, params: { since?: number; offset: number }) {
  const { client } = useSession();
  return useQuery({
    queryKey: ['publicationDiff', number, params],
    queryFn: () => client.diffPublication(number, params),
    placeholderData: keepPreviousData,
    ...PAGE_SNAPSHOT_OPTIONS,
  });
}

export function useHistoryQuery() {
  const { client } = useSession();
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam }) => client.listPublications(pageParam),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam(page) {
      const oldest = page.at(-1)?.number ?? 1;
      return oldest > 1 ? oldest : null;
    },
    select: ({ pages }) => pages.flat(),
    ...PAGE_SNAPSHOT_OPTIONS,
  });
}

export function useRestoreMutation() {
  const { client } = useSession();
  return useMutation({ mutationFn: client.restore });
}
