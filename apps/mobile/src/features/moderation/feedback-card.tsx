import type { FeedbackEntry } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format-dates';
import { useFormat } from '@/i18n/use-format';

export function FeedbackCard({ entry }: { entry: FeedbackEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  return (
    <Card>
      <Text selectable>{entry.text}</Text>
      <Column>
        <Text variant="secondaryStrong" selectable>
          {entry.senderEmail ?? t('moderation.deletedAccount')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinParts(
            formatInstant(entry.createdAt),
            t('moderation.appVersion', { version: entry.appVersion }),
          )}
        </Text>
      </Column>
    </Card>
  );
}
