import { MAX_REASON_LENGTH } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from './chip';
import { Sheet } from './sheet';
import { SubmitButton } from './submit-button';
import { Text } from './text';
import { TextField } from './text-field';
import { useConfirmDiscard } from './use-discard-confirmation';

interface ReasonSheetProps {
  title: string;
  /** What the decision is about. */
  subject: string;
  label: string;
  hint: string;
  suggestions: { label: string; text: string }[];
  submitLabel: string;
  mutation: { error: Error | null; isPending: boolean };
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks for the reason of a refusal, which is required. */
export function ReasonSheet({
  title,
  subject,
  label,
  hint,
  suggestions,
  submitLabel,
  mutation,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isReasonMissing = reason.trim() === '';

  function submitReason(): void {
    setWasSubmitted(true);
    if (!isReasonMissing) onSubmit(reason.trim());
  }

  async function closeSheet(): Promise<void> {
    if (isReasonMissing || (await confirmDiscard())) onClose();
  }

  const footer = <SubmitButton label={submitLabel} mutation={mutation} onPress={submitReason} />;

  return (
    <Sheet title={title} onClose={closeSheet} footer={footer}>
      <Text color="textSecondary">{subject}</Text>
      <TextField
        label={label}
        hint={hint}
        error={wasSubmitted && isReasonMissing ? t('errors.REASON_REQUIRED') : undefined}
        value={reason}
        onChangeText={setReason}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.label}
            role="radio"
            label={suggestion.label}
            isSelected={reason === suggestion.text}
            onPress={() => setReason(suggestion.text)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
