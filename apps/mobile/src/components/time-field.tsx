import type { ReactElement } from 'react';

import { useAdapters } from '@/adapters/context';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface TimeFieldProps {
  label: string;
  /** HH:MM */
  value: string;
  onChange: (value: string) => void;
}

/** A time that is chosen with the system's picker. `label` is for screen readers only. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { TimePicker } = useAdapters();
  const styles = useStyles();
  return (
    <TimePicker
      value={value}
      accessibilityLabel={label}
      onChange={onChange}
      renderButton={(openPicker) => (
        <Touchable aria-label={`${label}, ${value}`} onPress={openPicker} style={styles.button}>
          <Text variant="bodyStrong" isTabular>
            {value}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
}));
