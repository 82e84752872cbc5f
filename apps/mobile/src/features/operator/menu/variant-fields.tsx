import { MAX_LABEL_LENGTH, MAX_MENU_VARIANTS } from '@restaurant-finder/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { TextButton } from '@/components/text-button';

import { FieldPair } from '../editor/field-pair';
import { PriceField } from '../editor/price-field';
import type { DishControl } from './dish-values';

/** Centres the remove button on the inputs, below their labels. */
const REMOVE_BUTTON_OFFSET = 32;

export function VariantFields({ control }: { control: DishControl }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'variants' });

  /** Numbers the fields of further sizes, so that a screen reader can tell them apart. */
  function getFieldLabel(label: string, index: number): string {
    return index === 0 ? label : `${label} ${index + 1}`;
  }

  return (
    <Column gap="xs">
      <Column gap="lg">
        {fields.map((field, index) => (
          <Row key={field.id} gap="sm" align="flex-start">
            <Column isFlexible>
              <FieldPair widths={[1, 1]}>
                <PriceField
                  control={control}
                  name={`variants.${index}.priceCents`}
                  aria-label={getFieldLabel(t('operator.fields.price'), index)}
                />
                <FormTextField
                  control={control}
                  name={`variants.${index}.label`}
                  label={t('operator.menu.variant')}
                  aria-label={getFieldLabel(t('operator.menu.variant'), index)}
                  placeholder={t('common.optional')}
                  autoCapitalize="none"
                  maxLength={MAX_LABEL_LENGTH}
                />
              </FieldPair>
            </Column>
            {fields.length > 1 && (
              <View style={{ marginTop: REMOVE_BUTTON_OFFSET }}>
                <IconButton
                  icon={CircleMinus}
                  color="textSecondary"
                  label={t('operator.menu.removeVariant', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </Row>
        ))}
      </Column>
      {fields.length < MAX_MENU_VARIANTS && (
        <TextButton
          icon={Plus}
          label={t('operator.menu.addVariant')}
          onPress={() => append({ label: '', priceCents: '' })}
        />
      )}
    </Column>
  );
}
