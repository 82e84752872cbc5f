import { addDays, getBerlinDate } from '@restaurant-finder/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Calendar } from '@/components/calendar';
import { FieldLabel } from '@/components/field-label';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TimeField } from '@/components/time-field';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';
import { ControlRow } from './control-row';

const MAX_PLANNING_DAYS = 730;

export interface PickerRowProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** A labelled value that opens a sheet. */
export function SheetRow({
  label,
  valueLabel,
  children,
}: {
  label: string;
  valueLabel: string;
  children: (closeSheet: () => void) => ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <ControlRow label={<FieldLabel label={label} />}>
      <Touchable aria-label={`${label}, ${valueLabel}`} onPress={openSheet} style={styles.value}>
        <Text variant="bodyStrong" isTabular>
          {valueLabel}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {children(closeSheet)}
        </Sheet>
      )}
    </ControlRow>
  );
}

/** The dates that an operator can plan for. */
export function usePlanningRange(): { minDate: string; maxDate: string } {
  const today = getBerlinDate(useNow());
  return { minDate: today, maxDate: addDays(today, MAX_PLANNING_DAYS) };
}

export function DateRow({ label, value, onChange }: PickerRowProps): ReactElement {
  const { formatDay } = useFormat();
  const planningRange = usePlanningRange();
  return (
    <SheetRow label={label} valueLabel={formatDay(value)}>
      {(closeSheet) => (
        <Calendar
          {...planningRange}
          startDate={value}
          onSelect={(date) => {
            closeSheet();
            onChange(date);
          }}
        />
      )}
    </SheetRow>
  );
}

export function TimeRow({
  isNextDay,
  ...props
}: PickerRowProps & { isNextDay?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlRow
      label={
        <FieldLabel
          label={props.label}
          description={isNextDay ? t('operator.fields.nextDay') : undefined}
        />
      }
    >
      <TimeField {...props} />
    </ControlRow>
  );
}

const useStyles = createStyles((colors) => ({
  value: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.surface,
  },
}));
