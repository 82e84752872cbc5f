import { SIGN_IN_CODE_LENGTH } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { radius } from '@/theme/tokens';
import { createStyles, useColors } from '@/theme/use-theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isBusy: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that pasting and the system's autofill work. */
export function CodeInput({ code, isInvalid, isBusy, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Input after a complete code starts a new one.
    const isAppended =
      code.length === SIGN_IN_CODE_LENGTH && digits.length > code.length && digits.startsWith(code);
    onChange((isAppended ? digits.slice(code.length) : digits).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <Row aria-hidden gap="sm" style={isBusy && styles.dimmed}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="section" maxFontSizeMultiplier={1.6}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      {isBusy && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={handleChangeText}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.text, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
  dimmed: { opacity: 0.4 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.background },
}));
