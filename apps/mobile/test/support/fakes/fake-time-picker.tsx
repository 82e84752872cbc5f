import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/adapters/time-picker';

/** A test picks a time with `fireEvent.changeText(screen.getByLabelText(label), '19:00')`. */
export function FakeTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
