import type { Page } from '@restaurant-finder/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Spread it into `infiniteOptions` of an operation that returns a `Page`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
