import type { ReactElement } from 'react';

export interface TimePickerProps {
  /** "HH:MM" */
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  /** The button that opens Android's dialog. iOS shows the system's compact picker instead. */
  renderButton: (openPicker: () => void) => ReactElement;
}
