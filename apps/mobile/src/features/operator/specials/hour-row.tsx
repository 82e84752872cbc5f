import type { ReactElement } from 'react';

import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { type PickerRowProps, SheetRow } from '../editor/picker-rows';

const FULL_HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

/** The system's time pickers cannot be limited to full hours. */
export function HourRow({ label, value, onChange }: PickerRowProps): ReactElement {
  const styles = useStyles();
  return (
    <SheetRow label={label} valueLabel={value}>
      {(closeSheet) => (
        <Row gap="sm" isWrapping>
          {FULL_HOURS.map((time) => (
            <Touchable
              key={time}
              role="radio"
              aria-checked={time === value}
              onPress={() => {
                closeSheet();
                onChange(time);
              }}
              style={[styles.hour, time === value && styles.selectedHour]}
            >
              <Text variant="bodyStrong" color={time === value ? 'background' : 'text'} isTabular>
                {time}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </SheetRow>
  );
}

const useStyles = createStyles((colors) => ({
  hour: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedHour: { borderColor: colors.text, backgroundColor: colors.text },
}));
