import {
  MAX_CORRIDOR_WIDTH_KM,
  MIN_CORRIDOR_WIDTH_KM,
  TRAVEL_MODES,
} from '@restaurant-finder/domain';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/chip';
import { FilterButton } from '@/components/filter/filter-button';
import { FilterSheetChip } from '@/components/filter/filter-sheet-chip';
import { MAP_FILTER_SECTIONS } from '@/components/map/map-filter';
import { QueryChip } from '@/components/map/query-chip';
import { OptionSheet } from '@/components/option-sheet';
import { Column } from '@/components/stack';
import { useFormat } from '@/i18n/use-format';
import { useSearchFilter, useSearchFilterActions } from '@/state/use-search-filter';

import type { RoutePlanner } from './use-route-planner';

const MODE_ICONS = { drive: Car, bike: Bike, walk: Footprints };
const WIDTHS_KM = [MIN_CORRIDOR_WIDTH_KM, 1, 2, 3, 4, MAX_CORRIDOR_WIDTH_KM];

export function RouteChips({
  settings,
  updateSettings,
}: Pick<RoutePlanner, 'settings' | 'updateSettings'>): ReactElement {
  const { t } = useTranslation();
  const { formatRadius } = useFormat();
  const filterProps = {
    filter: useSearchFilter(),
    onChange: useSearchFilterActions().updateFilter,
  };
  const [isChoosingWidth, setIsChoosingWidth] = useState(false);
  return (
    <Column>
      <ChipBar>
        {TRAVEL_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            icon={MODE_ICONS[mode]}
            label={t(`route.modes.${mode}`)}
            isSelected={settings.mode === mode}
            onPress={() => updateSettings({ mode })}
          />
        ))}
        <Chip
          role="button"
          label={`± ${formatRadius(settings.widthKm)}`}
          onPress={() => setIsChoosingWidth(true)}
        />
        <Chip
          icon={Clock}
          label={t('route.openOnArrival')}
          isSelected={settings.openOnArrival}
          onPress={() => updateSettings({ openOnArrival: !settings.openOnArrival })}
        />
        <FilterSheetChip section="area" {...filterProps} />
        <QueryChip {...filterProps} />
        <FilterButton variant="outlined" sections={MAP_FILTER_SECTIONS} />
      </ChipBar>
      {isChoosingWidth && (
        <OptionSheet
          title={t('route.width')}
          options={WIDTHS_KM.map((value) => ({
            value,
            label: t('route.widthOption', { distance: formatRadius(value) }),
          }))}
          value={settings.widthKm}
          onSelect={(widthKm) => updateSettings({ widthKm })}
          onClose={() => setIsChoosingWidth(false)}
        />
      )}
    </Column>
  );
}
