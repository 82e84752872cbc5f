import type { OperatorRequest } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useDecideRequest } from '@/api/moderation';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup, ListRow } from '@/components/list-group';
import { ReasonSheet } from '@/components/reason-sheet';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';
import { useIsOffline } from '@/state/use-connection';

const SUGGESTIONS = ['proofMissing', 'notReachable'] as const;

export function RequestCard({ request }: { request: OperatorRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const isOffline = useIsOffline();
  const { alert, toast } = useAdapters();
  const decideRequest = useDecideRequest(({ status }) =>
    toast.show(t(`moderation.decisions.${status}`), 'success'),
  );
  const [isRejecting, setIsRejecting] = useState(false);
  const { id, companyName, applicantEmail, claimedVenue } = request;

  /** An approval cannot be revoked, so it is confirmed first. */
  async function approveRequest(): Promise<void> {
    const isConfirmed = await alert.confirm({
      title: t('moderation.approveTitle', { name: companyName }),
      message: claimedVenue
        ? t('moderation.approveClaimMessage', { email: applicantEmail, name: claimedVenue.name })
        : t('moderation.approveMessage', { email: applicantEmail }),
      confirmLabel: t('moderation.approve'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) decideRequest.mutate({ id, status: 'approved' });
  }

  return (
    <Card>
      <Column>
        <Text role="heading" variant="cardTitle">
          {companyName}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinParts(applicantEmail, formatInstant(request.createdAt))}
        </Text>
      </Column>
      <Text variant="secondary" selectable>
        {t('common.quote', { text: request.proofNote })}
      </Text>
      {claimedVenue && (
        <ListGroup>
          <ListRow
            icon={Store}
            label={claimedVenue.name}
            description={joinParts(t('moderation.claim'), claimedVenue.town)}
            onPress={() => router.navigate(`/venues/${claimedVenue.id}`)}
          />
        </ListGroup>
      )}
      <Row gap="sm">
        <Button
          variant="secondary"
          label={t('moderation.reject')}
          isCompact
          isFlexible
          isDisabled={isOffline}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t('moderation.approve')}
          isCompact
          isFlexible
          isBusy={decideRequest.isPending && !isRejecting}
          isDisabled={isOffline}
          onPress={approveRequest}
        />
      </Row>
      {isRejecting && (
        <ReasonSheet
          title={t('moderation.rejectTitle')}
          hint={t('moderation.rejectHint')}
          subject={companyName}
          label={t('moderation.reasonLabel')}
          suggestions={SUGGESTIONS.map((key) =>
            t(`moderation.suggestions.${key}`, { returnObjects: true }),
          )}
          submitLabel={t('moderation.rejectSubmit')}
          mutation={decideRequest}
          onSubmit={(reason) => decideRequest.mutate({ id, status: 'rejected', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}
