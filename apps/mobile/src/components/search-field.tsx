import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { createStyles, useColors } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <Touchable
          aria-label={t('common.clearInput')}
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        >
          <Icon icon={CircleX} size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

/** Looks like a `SearchField`, and opens the screen that holds one. */
export function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
  clear: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
