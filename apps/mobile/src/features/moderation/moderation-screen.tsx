import type { ReportsQuery } from '@restaurant-finder/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedbackEntries, useOpenRequests, useReports } from '@/api/moderation';
import type { PagedQuery } from '@/api/paging';
import { Chip, ChipBar } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { navigateBack } from '@/components/navigate-back';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SignInGate } from '@/components/sign-in-gate';
import { CardsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { TextButton } from '@/components/text-button';
import { useUser } from '@/state/use-session';
import { FeedbackCard } from './feedback-card';
import { ReportCard } from './report-card';
import { RequestCard } from './request-card';

const TABS = ['requests', 'reports', 'feedback'] as const;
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
      skeleton={<CardsSkeleton height={CARD_HEIGHT} />}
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

function RequestQueue(): ReactElement {
  return (
    <Queue
      name="requests"
      query={useOpenRequests()}
      renderItem={(request) => <RequestCard request={request} />}
    />
  );
}

function ReportQueue(): ReactElement {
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

function FeedbackList(): ReactElement {
  return (
    <Queue
      name="feedback"
      query={useFeedbackEntries()}
      renderItem={(entry) => <FeedbackCard entry={entry} />}
    />
  );
}

function ModerationPanel(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('requests');
  if (useUser()?.role !== 'moderator') {
    return (
      <EmptyState
        illustration="key"
        title={t('moderation.forbidden')}
        message={t('errors.FORBIDDEN')}
        action={{ label: t('common.back'), onPress: navigateBack }}
      />
    );
  }
  return (
    <Column gap="md" isFlexible>
      <Column isInset>
        <SegmentedControl
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }))}
        />
      </Column>
      {tab === 'requests' && <RequestQueue />}
      {tab === 'reports' && <ReportQueue />}
      {tab === 'feedback' && <FeedbackList />}
    </Column>
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('moderation.title')} />
      <SignInGate>
        <ModerationPanel />
      </SignInGate>
    </Screen>
  );
}
