import { type ReactElement, useId } from 'react';
import { View } from 'react-native';

import type { TimePickerProps } from '@/adapters/time-picker';

export function BrowserTimePicker({
  value,
  accessibilityLabel,
  onChange,
  renderButton,
}: TimePickerProps): ReactElement {
  const inputId = useId();

  function openPicker(): void {
    document.querySelector<HTMLInputElement>(`#${CSS.escape(inputId)}`)?.showPicker();
  }

  return (
    <View>
      {renderButton(openPicker)}
      <input
        id={inputId}
        type="time"
        aria-label={accessibilityLabel}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, pointerEvents: 'none' }}
      />
    </View>
  );
}
