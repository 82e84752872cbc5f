import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';

import { moveItem } from '../editor/list-edits';

interface MoveButtonsProps<Item> {
  items: Item[];
  index: number;
  /** The name of the item at `index`, for screen readers. */
  name: string;
  onChange: (items: Item[]) => void;
}

export function MoveButtons<Item>({
  items,
  index,
  name,
  onChange,
}: MoveButtonsProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={ArrowUp}
        variant="outlined"
        label={t('operator.menu.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onChange(moveItem(items, index, index - 1))}
      />
      <IconButton
        icon={ArrowDown}
        variant="outlined"
        label={t('operator.menu.moveDown', { name })}
        isDisabled={index === items.length - 1}
        onPress={() => onChange(moveItem(items, index, index + 1))}
      />
    </Row>
  );
}
