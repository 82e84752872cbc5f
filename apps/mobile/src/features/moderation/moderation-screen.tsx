import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SignInGate } from '@/components/sign-in-gate';
import { Column } from '@/components/stack';
import { useUser } from '@/state/use-session';

import { FeedbackList, ReportQueue, RequestQueue } from './queues';

const TABS = ['requests', 'reports', 'feedback'] as const;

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
