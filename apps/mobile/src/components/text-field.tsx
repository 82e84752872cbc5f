import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { createStyles, useColors } from '@/theme/use-theme';

import { FieldError } from './field-error';
import { Column } from './stack';
import { Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <Text aria-hidden variant="secondaryStrong">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...props}
      />
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.text, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
}));
