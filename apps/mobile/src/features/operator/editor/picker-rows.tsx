import { addDays, getBerlinDate } from '@restaurant-finder/domain';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Calendar } from '@/components/calendar';
import { FieldLabel } from '@/components/field-label';
import { Sheet } from '@/components/sheet';
import { SplitRow } from '@/components/split-row';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TimeField } from '@/components/time-field';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { useNow } from '@/state/use-now';
import { radius, spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

const MAX_PLANNING_DAYS = 730;

export interface PickerRowProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function PickerRow({
  children,
  ...props
}: ComponentProps<typeof FieldLabel> & { children: ReactNode }): ReactElement {
  return (
    <SplitRow align="center" trailing={children}>
      <Row>
        <FieldLabel {...props} />
      </Row>
    </SplitRow>
  );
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
    <>
      <PickerRow label={label}>
        <Touchable aria-label={`${label}, ${valueLabel}`} onPress={openSheet} style={styles.value}>
          <Text variant="bodyStrong" isTabular>
            {valueLabel}
          </Text>
        </Touchable>
      </PickerRow>
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {children(closeSheet)}
        </Sheet>
      )}
    </>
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
    <PickerRow
      label={props.label}
      description={isNextDay ? t('operator.fields.nextDay') : undefined}
    >
      <TimeField {...props} />
    </PickerRow>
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
