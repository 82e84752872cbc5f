import {
  type ManagedVenue,
  MAX_DETAILS_LENGTH,
  MAX_TITLE_LENGTH,
  type MenuItem,
  type MenuSectionInput,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReplaceMenu } from '@/api/venue-content';
import { Chip, ChipGroup } from '@/components/chip';
import { FormTextField } from '@/components/form-text-field';
import { Column } from '@/components/stack';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';

import { EntryEditorScreen } from '../editor/editor-screen';
import { EntryForm, type MutateOptions } from '../editor/entry-form';
import { NEXT_INPUT_PROPS } from '../editor/input-props';
import { useRouteVenue } from '../editor/operator-screen';
import { DietaryFields } from './dietary-fields';
import { DishValues, toDishValues } from './dish-values';
import { removeDish, upsertDish } from './menu-edits';
import { VariantFields } from './variant-fields';

function DishForm({ venue, dish }: { venue: ManagedVenue; dish?: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const replaceMenu = useReplaceMenu();
  const form = useForm({
    resolver: standardSchemaResolver(DishValues),
    defaultValues: toDishValues(venue.menu, dish, locale),
  });
  const { control } = form;

  function saveMenu(sections: MenuSectionInput[], options: MutateOptions): void {
    replaceMenu.mutate({ venueId: venue.id, version: venue.version, sections }, options);
  }

  return (
    <EntryForm
      form={form}
      mutation={replaceMenu}
      onSave={({ section, ...values }, options) =>
        saveMenu(upsertDish(venue.menu, dish, section, values), options)
      }
      deletion={
        dish && {
          label: t('operator.menu.delete'),
          name: dish.name,
          onDelete: (options) => saveMenu(removeDish(venue.menu, dish), options),
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('operator.menu.dishName')}
        invalidMessage={t('operator.fields.nameRequired')}
        maxLength={MAX_TITLE_LENGTH}
        {...NEXT_INPUT_PROPS}
      />
      <VariantFields control={control} />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="section"
          label={t('operator.menu.section')}
          placeholder={t('operator.menu.sectionPlaceholder')}
          invalidMessage={t('operator.menu.sectionRequired')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="section"
          render={({ field }) => (
            <ChipGroup>
              {venue.menu.map(({ name }) => (
                <Chip
                  key={name}
                  role="radio"
                  label={name}
                  isSelected={name === field.value}
                  onPress={() => field.onChange(name)}
                />
              ))}
            </ChipGroup>
          )}
        />
      </Column>
      <FormTextField
        control={control}
        name="description"
        label={t('operator.fields.optionalDescription')}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
      <DietaryFields control={control} />
    </EntryForm>
  );
}

export function DishScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.menu.add'), edit: t('operator.menu.edit') }}
      query={useRouteVenue()}
      listEntries={(venue) => venue.menu.flatMap(({ items }) => items)}
    >
      {(venue, dish) => <DishForm venue={venue} dish={dish} />}
    </EntryEditorScreen>
  );
}
