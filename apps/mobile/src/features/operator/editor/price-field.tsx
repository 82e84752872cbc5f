import { type Locale, parsePrice } from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';
import { useLocale } from '@/i18n/use-locale';

/** Parses the text of a `PriceField` into cents. */
export const PriceText = type('string').pipe(
  (text, context) => parsePrice(text) ?? context.error('a price'),
);

export const OptionalPriceText = type('string').pipe((text) =>
  text.trim() === '' ? null : PriceText(text),
);

/** Returns the initial text of a `PriceField`, such as "12,50". */
export function toPriceText(priceCents: number | null | undefined, locale: Locale): string {
  if (priceCents === null || priceCents === undefined) return '';
  return (priceCents / 100).toFixed(2).replace('.', locale === 'de' ? ',' : '.');
}

interface PriceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  isOptional?: boolean;
  /** Replaces the label for screen readers, where a form has several prices. */
  'aria-label'?: string;
}

export function PriceField<Values extends FieldValues, Output>({
  isOptional,
  ...props
}: PriceFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t(isOptional ? 'operator.fields.optionalPrice' : 'operator.fields.price')}
      placeholder={toPriceText(0, useLocale())}
      invalidMessage={t('operator.fields.priceInvalid')}
      inputMode="decimal"
      returnKeyType="done"
    />
  );
}
