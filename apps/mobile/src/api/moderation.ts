import type {
  ContentReport,
  FeedbackEntry,
  OperatorRequest,
  ReportDecision,
  ReportInput,
  ReportsQuery,
  RequestDecision,
} from '@restaurant-finder/domain';
import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';

import { useIdempotencyKey } from './idempotency-key';
import { CURSOR_PAGING, type PagedQuery } from './paging';
import { useInvalidateVenues } from './venue-mutation';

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

/** `onDecided` runs before the reloaded list unmounts the caller. */
export function useDecideRequest(
  onDecided: (decision: RequestDecision) => void,
): UseMutationResult<unknown, Error, RequestDecision> {
  return useMutation(
    useServices().api.moderation.decideRequest.mutationOptions({
      onSuccess: (_result, decision) => onDecided(decision),
      onSettled: useInvalidateQueue(),
    }),
  );
}

/** `onDecided` runs before the reloaded list unmounts the caller. */
export function useDecideReport(
  onDecided: (decision: ReportDecision) => void,
): UseMutationResult<unknown, Error, ReportDecision> {
  return useMutation(
    useServices().api.moderation.decideReport.mutationOptions({
      onSuccess: (_result, decision) => onDecided(decision),
      onSettled: useInvalidateQueue(),
    }),
  );
}
