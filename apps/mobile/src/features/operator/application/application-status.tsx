import { isVerifiedOperator, type OperatorRequest } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnOperatorRequests } from '@/api/operator-requests';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IllustratedMessage } from '@/components/illustrated-message';
import { Column } from '@/components/stack';
import { useIsOffline } from '@/state/use-connection';
import { useUser } from '@/state/use-session';
import type { IllustrationName } from '@/theme/illustrations';

interface StatusCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function StatusCard({ action, ...messageProps }: StatusCardProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Card>
      <IllustratedMessage size="small" {...messageProps} />
      {action && <Button {...action} variant="secondary" isCompact isDisabled={isOffline} />}
    </Card>
  );
}

function RequestCard({ request }: { request: OperatorRequest }): ReactElement {
  const { t } = useTranslation();
  const { claimedVenue, status, reason } = request;
  const name = claimedVenue?.name ?? request.companyName;
  if (status === 'open') {
    return (
      <StatusCard
        illustration="envelope"
        title={t('operator.application.openTitle')}
        message={t('operator.application.openMessage', { name })}
      />
    );
  }
  return (
    <StatusCard
      illustration="barrier"
      title={t('operator.application.rejectedTitle')}
      message={t('operator.application.rejectedMessage', { name, reason })}
      action={{
        label: t('operator.application.reapply'),
        onPress: () =>
          router.navigate(claimedVenue ? `/operator/claim/${claimedVenue.id}` : '/operator/apply'),
      }}
    />
  );
}

/** Shows the user's open requests and the latest one if it was rejected, or else the next step. */
export function ApplicationStatus({
  hasPublishedVenue,
}: {
  hasPublishedVenue: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const role = useUser()?.role ?? 'guest';
  const requests = useOwnOperatorRequests().data?.items;
  if (!requests) return null;

  const currentRequests = requests.filter(
    ({ status }, index) => status === 'open' || (status === 'rejected' && index === 0),
  );
  if (currentRequests.length > 0) {
    return (
      <Column gap="md">
        {currentRequests.map((request) => (
          <RequestCard key={request.id} request={request} />
        ))}
      </Column>
    );
  }
  if (!isVerifiedOperator(role)) {
    return (
      <StatusCard
        illustration="key"
        title={t('operator.application.noneTitle')}
        message={t('operator.application.noneMessage')}
        action={{
          label: t('operator.application.apply'),
          onPress: () => router.navigate('/operator/apply'),
        }}
      />
    );
  }
  if (hasPublishedVenue) return null;
  return (
    <StatusCard
      illustration="checkMark"
      title={t('operator.application.approvedTitle')}
      message={t('operator.application.approvedMessage')}
    />
  );
}
