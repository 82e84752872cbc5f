import { MAX_TITLE_LENGTH, type MenuSection } from '@restaurant-finder/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { SplitRow } from '@/components/split-row';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { DeleteRow } from '../editor/delete-row';
import { MoveButtons } from './move-buttons';

interface SectionCardProps {
  section: MenuSection;
  moveButtons: ReactElement;
  onChange: (section: MenuSection) => void;
  onRemove: () => void;
}

/** A section of the menu that expands to rename it and to arrange its dishes. */
export function SectionCard({
  section,
  moveButtons,
  onChange,
  onRemove,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, items } = section;
  const hasName = name.trim() !== '';
  const heading = (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.heading}
    >
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color="textSecondary" />
      <Column isFlexible>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('operator.menu.dishCount', { count: items.length })}
        </Text>
      </Column>
    </Touchable>
  );
  return (
    <Card>
      <SplitRow align="center" trailing={moveButtons}>
        {heading}
      </SplitRow>
      {(isExpanded || !hasName) && (
        <>
          <Column>
            <Divider />
            {items.map((dish, index) => (
              <Fragment key={dish.id}>
                <SplitRow
                  align="center"
                  trailing={
                    <MoveButtons
                      items={items}
                      index={index}
                      name={dish.name}
                      onChange={(movedItems) => onChange({ name, items: movedItems })}
                    />
                  }
                  style={styles.dish}
                >
                  <Text>{dish.name}</Text>
                </SplitRow>
                <Divider />
              </Fragment>
            ))}
          </Column>
          <TextField
            label={t('operator.menu.sectionName')}
            value={name}
            error={hasName ? undefined : t('operator.fields.nameRequired')}
            returnKeyType="done"
            maxLength={MAX_TITLE_LENGTH}
            onChangeText={(text) => onChange({ name: text, items })}
          />
          <DeleteRow
            label={t('operator.menu.deleteSection')}
            name={name}
            message={t('operator.menu.deleteSectionMessage')}
            onDelete={onRemove}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dish: { paddingVertical: spacing.sm },
});
