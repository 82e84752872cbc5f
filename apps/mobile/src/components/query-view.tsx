import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { useIsOffline } from '@/state/use-connection';

import { EmptyState } from './empty-state';
import { navigateBack } from './navigate-back';

type QueryState = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.discoverVenues'), onPress: () => router.dismissTo('/') }}
    />
  );
}

/** What stands in for a query without data: the offline state, its error, or `skeleton`. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryState;
  skeleton: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  if (useIsOffline()) {
    return (
      <EmptyState
        illustration="antenna"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!query.error) return skeleton;
  if (isMissingResource(query.error)) return <NotFoundState />;
  if (getFailureCode(query.error) === 'FORBIDDEN') {
    return (
      <EmptyState
        illustration="key"
        title={t('common.forbiddenTitle')}
        message={t('errors.FORBIDDEN')}
        action={{ label: t('common.back'), onPress: navigateBack }}
      />
    );
  }
  return (
    <EmptyState
      illustration="barrier"
      title={t('common.error.title')}
      message={t(`errors.${getFailureCode(query.error)}`)}
      action={{
        label: t('common.retry'),
        onPress: () => query.refetch(),
        isBusy: query.isFetching,
      }}
    />
  );
}

/** A malformed id in a deep link is a `BAD_REQUEST`. */
function isMissingResource(error: unknown): boolean {
  return ['NOT_FOUND', 'BAD_REQUEST'].includes(getFailureCode(error));
}

/** Returns the query's data, unless the server has since reported that the resource is gone. */
export function getAvailableData<Data>(query: UseQueryResult<Data>): Data | undefined {
  return isMissingResource(query.error) ? undefined : query.data;
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also during a refresh, or else its loading, error or offline state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getAvailableData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
