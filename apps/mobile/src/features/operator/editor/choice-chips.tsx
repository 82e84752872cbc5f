import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/chip';
import { toggleItem } from '@/components/filter/toggle-item';

interface ChoiceChipsProps<Value extends string | number> {
  options: readonly Value[];
  selectedValues: Value[];
  getLabel: (value: Value) => string;
  getIcon?: (value: Value) => LucideIcon | undefined;
  onChange: (values: Value[]) => void;
}

/** Chips of which any number can be selected. New selections are appended. */
export function ChoiceChips<Value extends string | number>({
  options,
  selectedValues,
  getLabel,
  getIcon,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          icon={getIcon?.(option)}
          isSelected={selectedValues.includes(option)}
          onPress={() => onChange(toggleItem(selectedValues, option) ?? [])}
        />
      ))}
    </ChipGroup>
  );
}
