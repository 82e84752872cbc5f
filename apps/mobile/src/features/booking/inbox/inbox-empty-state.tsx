import type { InboxSection } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';

interface InboxEmptyStateProps {
  section: InboxSection;
  hasDateFilter: boolean;
  onClearDate: () => void;
  onChangeSection: (section: InboxSection) => void;
}

export function InboxEmptyState({
  section,
  hasDateFilter,
  onClearDate,
  onChangeSection,
}: InboxEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (hasDateFilter) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('inbox.empty.day.title')}
        message={t('inbox.empty.day.message')}
        action={{ label: t('inbox.allDays'), onPress: onClearDate }}
      />
    );
  }
  const otherSection = section === 'open' ? 'confirmed' : 'open';
  return (
    <EmptyState
      illustration="mailbox"
      title={t(`inbox.empty.${section}.title`)}
      message={t(`inbox.empty.${section}.message`)}
      action={{
        label: t(`inbox.showSection.${otherSection}`),
        onPress: () => onChangeSection(otherSection),
      }}
    />
  );
}
