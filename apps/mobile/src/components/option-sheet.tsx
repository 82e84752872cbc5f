import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from './list-group';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes when one of `options` is selected. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            label={option.label}
            isChecked={option.value === value}
            trailingIcon={option.value === value ? Check : null}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
