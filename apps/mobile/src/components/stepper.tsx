import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { createStyles } from '@/theme/use-theme';

import { FieldLabel } from './field-label';
import { IconButton } from './icon-button';
import { Row } from './stack';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** An integer between `min` and `max`, stepped with buttons or typed. */
export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const styles = useStyles();
  // Holds incomplete input, such as an empty field, while `value` stays within its range.
  const [draft, setDraft] = useState<string | null>(null);

  function changeValue(nextValue: number): void {
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  function stepBy(offset: number): void {
    haptics.play('selection');
    setDraft(null);
    changeValue(value + offset);
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setDraft(Number(digits) > max ? null : digits);
    if (digits !== '') changeValue(Number(digits));
  }

  return (
    <Row gap="xs">
      <FieldLabel label={label} description={description} />
      <IconButton
        icon={Minus}
        variant="outlined"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => stepBy(-step)}
      />
      <TextInput
        aria-label={label}
        value={draft ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setDraft(null)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      />
      <IconButton
        icon={Plus}
        variant="outlined"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => stepBy(step)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  value: {
    width: 48,
    height: TOUCH_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.bold,
    fontSize: 18,
    color: colors.text,
  },
}));
