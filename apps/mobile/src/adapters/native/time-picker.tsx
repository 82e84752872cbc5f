import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../time-picker';

// The pickers exchange instants. In UTC, no daylight saving rule can alter the chosen time.
const TIME_ZONE = 'UTC';
const MINUTE_INTERVAL = 5;

export function NativeTimePicker({
  value,
  accessibilityLabel,
  onChange,
  renderButton,
}: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time',
    value: new Date(`2000-01-01T${value}:00Z`),
    timeZoneName: TIME_ZONE,
    minuteInterval: MINUTE_INTERVAL,
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    return renderButton(() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true }));
  }
  // iOS has no 24-hour option; the German locale gives the format that the rest of the app shows.
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale="de-DE"
      accessibilityLabel={accessibilityLabel}
    />
  );
}
