import type { OpeningHours } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';

import { Text } from '../text';
import { useOpeningLabel } from './use-opening-label';

interface OpeningStatusLineProps {
  hours: OpeningHours;
  /** Follows the status, or stands alone if the hours are unknown. */
  suffix?: string;
}

/** "Open now until 14:30 · Italian", computed when it renders. */
export function OpeningStatusLine({ hours, suffix }: OpeningStatusLineProps): ReactElement {
  const label = useOpeningLabel(hours);
  return (
    <Text variant="secondary" color="textSecondary" numberOfLines={2}>
      {label && (
        <Text variant="secondaryStrong" color={label.color}>
          {label.status}
        </Text>
      )}
      {label?.detail}
      {label && suffix ? ` · ${suffix}` : suffix}
    </Text>
  );
}
