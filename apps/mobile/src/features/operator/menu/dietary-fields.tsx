import { type Allergen, ALLERGENS, DIETS } from '@restaurant-finder/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/chip';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';

import { ChoiceChips } from '../editor/choice-chips';
import { ToggleRow } from '../editor/toggle';
import type { DishControl } from './dish-values';

export function DietaryFields({ control }: { control: DishControl }): ReactElement {
  const { t } = useTranslation();
  const { field: diet } = useController({ control, name: 'diet' });
  const { field: allergens } = useController({ control, name: 'allergens' });
  const isAllergenFree = allergens.value?.length === 0;

  /** Deselecting the last allergen makes them undeclared; only the switch declares "none". */
  function selectAllergens(selectedAllergens: Allergen[]): void {
    allergens.onChange(
      selectedAllergens.length > 0
        ? ALLERGENS.filter((allergen) => selectedAllergens.includes(allergen))
        : null,
    );
  }

  return (
    <>
      <Section title={t('operator.menu.diet')}>
        <ChipGroup>
          {[null, ...DIETS].map((option) => (
            <Chip
              key={option ?? 'none'}
              role="radio"
              label={option ? t(`dishes.diets.${option}`) : t('operator.menu.noDiet')}
              isSelected={diet.value === option}
              onPress={() => diet.onChange(option)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('operator.menu.allergens')}>
        <ChoiceChips
          options={ALLERGENS}
          selectedValues={allergens.value ?? []}
          getLabel={(allergen) => t(`dishes.allergens.${allergen}`)}
          onChange={selectAllergens}
        />
        <ToggleRow
          label={t('operator.menu.allergenFree')}
          isOn={isAllergenFree}
          onChange={(isOn) => allergens.onChange(isOn ? [] : null)}
        />
        {allergens.value === null && (
          <Notice tone="warning" icon={Info} message={t('operator.menu.undeclaredHint')} />
        )}
      </Section>
    </>
  );
}
