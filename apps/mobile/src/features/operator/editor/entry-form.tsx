import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { FormBody } from '@/components/form-body';

import { DeleteRow, type DeleteRowProps } from './delete-row';
import { HiddenNotice } from './hidden-content';
import { type MutationState, SaveFooter } from './save-footer';
import { useFinishEditing } from './use-finish-editing';

/** The options of the `mutate` call, which close the form after a success. */
export interface MutateOptions {
  onSuccess: () => void;
}

interface EntryFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  mutation: MutationState;
  onSave: (values: Output, options: MutateOptions) => void;
  /** Undefined for a new entry. */
  deletion?: Omit<DeleteRowProps, 'onDelete'> & { onDelete: (options: MutateOptions) => void };
  hiddenReason?: string | null;
  /** The period depends on the current time, and so is validated outside the form's schema. */
  hasPeriodError?: boolean;
  hasPendingUpload?: boolean;
  children: ReactNode;
}

/** The frame of a form that saves or deletes a dish, an offer, a special or an event. */
export function EntryForm<Values extends FieldValues, Output>({
  form: { control, handleSubmit },
  mutation,
  onSave,
  deletion,
  hiddenReason,
  hasPeriodError = false,
  hasPendingUpload = false,
  children,
}: EntryFormProps<Values, Output>): ReactElement {
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const { finishSave, finishDeletion } = useFinishEditing(isDirty || hasPendingUpload);

  const submit = handleSubmit((values) => {
    if (!hasPeriodError) onSave(values, { onSuccess: () => finishSave() });
  });

  const footer = (
    <SaveFooter
      mutation={mutation}
      hasFieldErrors={isSubmitted && (hasPeriodError || Object.keys(errors).length > 0)}
      isDisabled={hasPendingUpload}
      onSave={submit}
    />
  );

  return (
    <FormBody footer={footer}>
      <HiddenNotice hiddenReason={hiddenReason} />
      {children}
      {deletion && (
        <DeleteRow
          {...deletion}
          onDelete={() => deletion.onDelete({ onSuccess: finishDeletion })}
        />
      )}
    </FormBody>
  );
}
