import {
  MAX_DETAILS_LENGTH,
  MAX_TITLE_LENGTH,
  type ManagedVenue,
  type MenuItem,
  type MenuSectionInput,
} from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReplaceMenu } from '@/api/management';
import { Chip, ChipGroup } from '@/components/chip';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Column } from '@/components/stack';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useLocale } from '@/i18n/use-locale';
import { DeleteRow } from '../editor/delete-row';
import { EntryEditorScreen } from '../editor/editor-screen';
import { SaveFooter } from '../editor/save-footer';
import { useFinishEditing } from '../editor/use-finish-editing';
import { DietaryFields } from './dietary-fields';
import { DishValues, toDishValues } from './dish-values';
import { removeDish, upsertDish } from './menu-edits';
import { VariantFields } from './variant-fields';

function DishForm({ venue, dish }: { venue: ManagedVenue; dish?: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const replaceMenu = useReplaceMenu();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(DishValues),
    defaultValues: toDishValues(venue.menu, dish, locale),
  });
  const { finishSave, finishDeletion } = useFinishEditing(formState.isDirty);

  function saveMenu(sections: MenuSectionInput[], onSuccess: () => void): void {
    replaceMenu.mutate({ venueId: venue.id, version: venue.version, sections }, { onSuccess });
  }

  const submit = handleSubmit(({ section, ...values }) =>
    saveMenu(upsertDish(venue.menu, dish, section, values), () => finishSave()),
  );

  return (
    <FormBody footer={<SaveFooter mutation={replaceMenu} onSave={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label={t('operator.menu.dishName')}
        invalidMessage={t('operator.fields.nameRequired')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('operator.fields.optionalDescription')}
        maxLength={MAX_DETAILS_LENGTH}
      />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="section"
          label={t('operator.menu.section')}
          placeholder={t('operator.menu.sectionPlaceholder')}
          invalidMessage={t('operator.menu.sectionRequired')}
          maxLength={MAX_TITLE_LENGTH}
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
      <VariantFields control={control} />
      <DietaryFields control={control} />
      {dish && (
        <DeleteRow
          label={t('operator.menu.delete')}
          name={dish.name}
          isBusy={replaceMenu.isPending}
          onDelete={() => saveMenu(removeDish(venue.menu, dish), finishDeletion)}
        />
      )}
    </FormBody>
  );
}

export function DishScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryEditorScreen
      titles={{ add: t('operator.menu.add'), edit: t('operator.menu.edit') }}
      listEntries={(venue) => venue.menu.flatMap(({ items }) => items)}
    >
      {(venue, dish) => <DishForm venue={venue} dish={dish} />}
    </EntryEditorScreen>
  );
}
