import type { OperatorRequest, OperatorRequestInput, Page } from '@restaurant-finder/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/state/services';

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
