import type {
  ContentReport,
  FeedbackEntry,
  OperatorRequest,
  OperatorRequestInput,
  Page,
  ReportDecision,
  ReportInput,
  ReportsQuery,
  RequestDecision,
} from '@restaurant-finder/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/state/services';
import { useIdempotencyKey } from './idempotency-key';
import { useInvalidateVenues } from './management';
import { CURSOR_PAGING, type PagedQuery } from './paging';

export function useOwnOperatorRequests(): UseQueryResult<Page<OperatorRequest>> {
  return useQuery(
    useServices().api.operatorRequests.listForCurrentUser.queryOptions({ staleTime: 0 }),
  );
}

export function useCreateOperatorRequest(): UseMutationResult<
  unknown,
  Error,
  OperatorRequestInput
> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation(
    api.operatorRequests.create.mutationOptions({
      meta: { showsErrorInline: true },
      // A request whose response was lost is open too.
      onSettled: () => void queryClient.invalidateQueries({ queryKey: api.operatorRequests.key() }),
    }),
  );
}

export function useCreateReport(): UseMutationResult<unknown, Error, ReportInput> {
  const { api } = useServices();
  const idempotencyKey = useIdempotencyKey();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (input: ReportInput) => api.reports.create.call({ ...input, idempotencyKey }),
  });
}

export function useOpenRequests(): PagedQuery<OperatorRequest> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.moderation.listOpenRequests.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: string | undefined) => ({ cursor }),
      staleTime: 0,
    }),
  );
}

export function useReports(status: ReportsQuery['status']): PagedQuery<ContentReport> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.moderation.listReports.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: string | undefined) => ({ status, cursor }),
      staleTime: 0,
    }),
  );
}

export function useFeedbackEntries(): PagedQuery<FeedbackEntry> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.moderation.listFeedback.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: string | undefined) => ({ cursor }),
      staleTime: 0,
    }),
  );
}

/** A refusal means that another moderator decided first, so the lists reload in either case. */
function useInvalidateQueue(): () => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateVenues = useInvalidateVenues();
  return () => {
    invalidateVenues();
    return queryClient.invalidateQueries({ queryKey: api.moderation.key() });
  };
}

export function useDecideRequest(): UseMutationResult<unknown, Error, RequestDecision> {
  return useMutation(
    useServices().api.moderation.decideRequest.mutationOptions({ onSettled: useInvalidateQueue() }),
  );
}

export function useDecideReport(): UseMutationResult<unknown, Error, ReportDecision> {
  return useMutation(
    useServices().api.moderation.decideReport.mutationOptions({ onSettled: useInvalidateQueue() }),
  );
}
