import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../chip';
import type { FilterEditorProps } from './filter-chips';

export function OpenNowChip({
  filter,
  onChange,
  isFloating,
}: FilterEditorProps & { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      icon={Clock}
      label={t('filter.openNow')}
      isFloating={isFloating}
      isSelected={filter.openNow}
      onPress={() => onChange({ openNow: filter.openNow ? undefined : true })}
    />
  );
}
