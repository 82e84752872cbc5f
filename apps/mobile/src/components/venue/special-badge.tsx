import { findActiveSpecial, type SpecialSummary } from '@restaurant-finder/domain';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';

import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';

import { Badge } from '../badge';

/** The special that is active now, if there is one. */
export function SpecialBadge({ specials }: { specials: SpecialSummary[] }): ReactElement | null {
  const { formatPrice } = useFormat();
  const special = findActiveSpecial(specials, useNow());
  if (!special) return null;
  return (
    <Badge
      tone="warning"
      icon={BadgePercent}
      label={special.title}
      suffix={special.priceCents === null ? undefined : formatPrice(special.priceCents)}
    />
  );
}
