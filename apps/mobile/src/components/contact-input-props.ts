import { MAX_NAME_LENGTH } from '@restaurant-finder/domain';
import type { TextInputProps } from 'react-native';

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
  maxLength: MAX_NAME_LENGTH,
} satisfies TextInputProps;

export const PHONE_INPUT_PROPS = {
  autoComplete: 'tel',
  inputMode: 'tel',
  returnKeyType: 'done',
  maxLength: 50,
} satisfies TextInputProps;
