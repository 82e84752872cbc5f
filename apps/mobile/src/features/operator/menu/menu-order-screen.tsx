import type { ManagedVenue, MenuSection } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceMenu } from '@/api/venue-content';
import { FormBody } from '@/components/form-body';
import { SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';

import { EditorScreen } from '../editor/editor-screen';
import { upsertItem } from '../editor/list-edits';
import { SaveFooter } from '../editor/save-footer';
import { ParagraphSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { useFinishEditing } from '../editor/use-finish-editing';
import { MoveButtons } from './move-buttons';
import { SectionCard } from './section-card';

/** A section's name and order can change while it is edited, but its dishes stay the same. */
function getSectionKey({ items }: MenuSection): string | undefined {
  return items.map((dish) => dish.id).sort()[0];
}

function MenuOrderForm({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const replaceMenu = useReplaceMenu();
  const [sections, setSections] = useState(venue.menu);
  const { finishSave } = useFinishEditing(sections !== venue.menu);

  const isNameMissing = sections.some(({ name }) => name.trim() === '');

  function save(): void {
    if (isNameMissing) return;
    replaceMenu.mutate(
      { venueId: venue.id, version: venue.version, sections },
      { onSuccess: () => finishSave() },
    );
  }

  return (
    <FormBody
      footer={<SaveFooter hasFieldErrors={isNameMissing} mutation={replaceMenu} onSave={save} />}
    >
      <Text color="textSecondary">
        {t(sections.length > 0 ? 'operator.menu.arrangeHint' : 'operator.menu.emptyTitle')}
      </Text>
      <Column gap="md">
        {sections.map((section, index) => (
          <SectionCard
            key={getSectionKey(section)}
            section={section}
            moveButtons={
              <MoveButtons
                items={sections}
                index={index}
                name={section.name}
                onChange={setSections}
              />
            }
            onChange={(changedSection) =>
              setSections(upsertItem(sections, section, changedSection))
            }
            onRemove={() => setSections(sections.filter((other) => other !== section))}
          />
        ))}
      </Column>
    </FormBody>
  );
}

function MenuOrderSkeleton(): ReactElement {
  return (
    <ScreenSkeleton>
      <ParagraphSkeleton />
      <Column gap="md">
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock key={index} height={74} />
        ))}
      </Column>
    </ScreenSkeleton>
  );
}

export function MenuOrderScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen title={t('operator.menu.arrange')} skeleton={<MenuOrderSkeleton />}>
      {(venue) => <MenuOrderForm venue={venue} />}
    </EditorScreen>
  );
}
