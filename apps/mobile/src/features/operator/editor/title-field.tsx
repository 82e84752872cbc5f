import { MAX_TITLE_LENGTH } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';

import { NEXT_INPUT_PROPS } from './input-props';

interface TitleFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  placeholder?: string;
}

export function TitleField<Values extends FieldValues, Output>(
  props: TitleFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      {...NEXT_INPUT_PROPS}
      label={t('operator.fields.title')}
      invalidMessage={t('operator.fields.titleRequired')}
      maxLength={MAX_TITLE_LENGTH}
    />
  );
}
