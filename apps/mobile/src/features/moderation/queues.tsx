import type { ReportsQuery } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedbackEntries, useOpenRequests, useReports } from '@/api/moderation';
import type { PagedQuery } from '@/api/paging';
import { CardListSkeleton } from '@/components/card-list-skeleton';
import { Chip, ChipBar } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { TextButton } from '@/components/text-button';

import { FeedbackCard } from './feedback-card';
import { ReportCard } from './report-card';
import { RequestCard } from './request-card';

const REPORT_STATUSES = ['open', 'hidden'] as const;
const CARD_HEIGHT = 180;

interface QueueProps<Item> {
  query: PagedQuery<Item>;
  name: 'requests' | 'open' | 'hidden' | 'feedback';
  renderItem: (item: Item) => ReactElement;
}

function Queue<Item extends { id: string }>({
  query,
  name,
  renderItem,
}: QueueProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      estimatedItemSize={CARD_HEIGHT}
      skeleton={
        <CardListSkeleton hasButtons={name !== 'feedback'}>
          <SkeletonBlock width="50%" height={18} />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock height={12} />
          <SkeletonBlock width="85%" height={12} />
        </CardListSkeleton>
      }
      empty={
        <EmptyState
          illustration={name === 'feedback' ? 'speechBubble' : 'mailbox'}
          title={t(`moderation.empty.${name}.title`)}
          message={t(`moderation.empty.${name}.message`)}
        >
          <TextButton label={t('moderation.refresh')} onPress={() => query.refetch()} />
        </EmptyState>
      }
    />
  );
}

export function RequestQueue(): ReactElement {
  return (
    <Queue
      name="requests"
      query={useOpenRequests()}
      renderItem={(request) => <RequestCard request={request} />}
    />
  );
}

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportsQuery['status']>('open');
  return (
    <Column gap="sm" isFlexible>
      <ChipBar>
        {REPORT_STATUSES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`moderation.reportStatuses.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipBar>
      <Queue
        key={status}
        name={status}
        query={useReports(status)}
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Column>
  );
}

export function FeedbackList(): ReactElement {
  return (
    <Queue
      name="feedback"
      query={useFeedbackEntries()}
      renderItem={(entry) => <FeedbackCard entry={entry} />}
    />
  );
}
