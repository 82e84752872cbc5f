import {
  countMenuItems,
  type ManagedVenue,
  MAX_MENU_ITEMS,
  type MenuImportPreview,
} from '@restaurant-finder/domain';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceMenu } from '@/api/venue-content';
import { FieldError } from '@/components/field-error';
import { Footer } from '@/components/footer';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';

import { useConfirmDeletion } from '../editor/delete-row';
import { SaveFooter } from '../editor/save-footer';
import { DishList } from './dish-list';
import { ImportErrors } from './import-errors';
import { appendSections, omitSavedDishes } from './menu-edits';

interface ImportPreviewProps {
  venue: ManagedVenue;
  preview: MenuImportPreview;
  onBack: () => void;
  onSaved: () => void;
}

export function ImportPreview({
  venue,
  preview,
  onBack,
  onSaved,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const replaceMenu = useReplaceMenu();
  const confirmDeletion = useConfirmDeletion();
  const [mode, setMode] = useState<'append' | 'replace'>('append');
  const { sections: importedSections, errors, ignoredColumns } = preview;
  const addedSections =
    mode === 'append' ? omitSavedDishes(venue.menu, importedSections) : importedSections;
  const sections = mode === 'append' ? appendSections(venue.menu, addedSections) : addedSections;
  const addedCount = countMenuItems(addedSections);
  const duplicateCount = countMenuItems(importedSections) - addedCount;
  const isTooLong = countMenuItems(sections) > MAX_MENU_ITEMS;

  async function save(): Promise<void> {
    if (mode === 'replace' && !(await confirmDeletion(t('operator.import.replaceTitle')))) return;
    replaceMenu.mutate(
      { venueId: venue.id, version: venue.version, sections },
      { onSuccess: onSaved },
    );
  }

  const header = (
    <Column gap="md" isInset>
      <Section
        title={t('operator.import.found', { count: countMenuItems(importedSections) })}
        action={<TextButton label={t('operator.import.change')} onPress={onBack} />}
      >
        <Text variant="secondary" color="textSecondary">
          {t('operator.import.notSaved')}
        </Text>
      </Section>
      {venue.menu.length > 0 && (
        <SegmentedControl
          value={mode}
          onChange={setMode}
          options={[
            { value: 'append', label: t('operator.import.append') },
            { value: 'replace', label: t('operator.import.replace') },
          ]}
        />
      )}
      <ImportErrors
        errors={errors}
        title={t('operator.import.skippedRows', { count: errors.length })}
      />
      {duplicateCount > 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          message={t('operator.import.duplicates', { count: duplicateCount })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          icon={Info}
          message={t('operator.import.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
    </Column>
  );

  return (
    <>
      <DishList sections={importedSections} header={header} />
      <Footer>
        <FieldError message={isTooLong ? t('operator.import.errors.too_many_items') : undefined} />
        <SaveFooter
          mutation={replaceMenu}
          label={t('operator.import.save', { count: addedCount })}
          isDisabled={addedCount === 0 || isTooLong}
          onSave={save}
        />
      </Footer>
    </>
  );
}
