import { MAX_TITLE_LENGTH, type RecurringSpecial } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDeleteRecurringSpecial,
  useRecurringSpecials,
  useSaveRecurringSpecial,
} from '@/api/recurring-specials';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { useLocale } from '@/i18n/use-locale';
import { DeleteRow } from '../editor/delete-row';
import { MissingEntryState, Snapshot } from '../editor/editor-screen';
import { FieldPair } from '../editor/field-pair';
import { HiddenNotice } from '../editor/hidden-content';
import { PriceField } from '../editor/price-field';
import { SaveFooter } from '../editor/save-footer';
import { TitleField } from '../editor/title-field';
import { useFinishEditing } from '../editor/use-finish-editing';
import { useVenueParameters } from '../editor/venue-routes';
import { FormSkeleton, OperatorScreen } from '../editor/venue-screen';
import { WEEKDAYS } from '../hours/schedule-edits';
import { TimeRangeRows } from './time-range-rows';
import { toWeeklyValues, WeeklyValues } from './weekly-values';

function WeeklySpecialForm({
  venueId,
  special,
}: {
  venueId: string;
  special?: RecurringSpecial;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatWeekday } = useFormat();
  const saveSpecial = useSaveRecurringSpecial(venueId, special);
  const deleteSpecial = useDeleteRecurringSpecial();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(WeeklyValues),
    defaultValues: toWeeklyValues(special, t('operator.weekly.defaultTitle'), locale),
  });
  const { finishSave, finishDeletion } = useFinishEditing(formState.isDirty);
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endTime } = useController({ control, name: 'endTime' });

  const submit = handleSubmit((values) => {
    const days = values.days.filter(({ dish }) => dish !== '');
    const dayWithoutDish = values.days.find(
      ({ dish, priceCents }) => dish === '' && (priceCents !== null || days.length === 0),
    );
    if (dayWithoutDish)
      setError(`days.${dayWithoutDish.weekday}.dish`, { type: 'required' }, { shouldFocus: true });
    else saveSpecial.mutate({ ...values, days }, { onSuccess: () => finishSave() });
  });

  return (
    <FormBody
      footer={
        <SaveFooter
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          mutation={saveSpecial}
          onSave={submit}
        />
      }
    >
      <HiddenNotice hiddenReason={special?.hiddenReason} />
      <TitleField control={control} name="title" />
      <Column gap="md">
        <TimeRangeRows start={startTime} end={endTime} />
      </Column>
      <Section title={t('operator.weekly.dishes')}>
        <Text variant="secondary" color="textSecondary">
          {t('operator.weekly.hint')}
        </Text>
        {WEEKDAYS.map((weekday) => (
          <FieldPair key={weekday} widths={[5, 2]}>
            <FormTextField
              control={control}
              name={`days.${weekday}.dish`}
              label={formatWeekday(weekday, 'long')}
              placeholder={t('operator.weekly.noDish')}
              invalidMessage={t('operator.weekly.dishRequired')}
              maxLength={MAX_TITLE_LENGTH}
            />
            <PriceField
              control={control}
              name={`days.${weekday}.priceCents`}
              aria-label={`${formatWeekday(weekday, 'long')}, ${t('operator.fields.price')}`}
            />
          </FieldPair>
        ))}
      </Section>
      {special && (
        <DeleteRow
          label={t('operator.specials.delete')}
          name={special.title}
          isBusy={deleteSpecial.isPending}
          onDelete={() => deleteSpecial.mutate({ id: special.id }, { onSuccess: finishDeletion })}
        />
      )}
    </FormBody>
  );
}

function WeeklySpecialContent(): ReactElement {
  const { venueId, entryId } = useVenueParameters();

  function renderForm(specials: RecurringSpecial[]): ReactElement {
    const special = specials.find(({ id }) => id === entryId);
    return entryId && !special ? (
      <MissingEntryState />
    ) : (
      <WeeklySpecialForm venueId={venueId} special={special} />
    );
  }

  return (
    <QueryView query={useRecurringSpecials(venueId)} skeleton={<FormSkeleton />}>
      {({ items }) => <Snapshot data={items}>{renderForm}</Snapshot>}
    </QueryView>
  );
}

export function WeeklySpecialScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t('operator.weekly.title')}>
      <WeeklySpecialContent />
    </OperatorScreen>
  );
}
