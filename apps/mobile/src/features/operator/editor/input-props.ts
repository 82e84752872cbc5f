import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Makes the return key move the focus to the next input, with the keyboard kept open. */
export const NEXT_INPUT_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;
