import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchFilter } from '@/state/stores';

import { Button } from '../button';
import { Section } from '../section';
import { Sheet } from '../sheet';
import { Row } from '../stack';
import type { FilterEditorProps } from './filter-chips';
import { FILTER_SECTION_FIELDS, FilterSection, type FilterSectionName } from './filter-section';

export const ALL_FILTER_SECTIONS: FilterSectionName[] = [
  'radius',
  'maxPrice',
  'diet',
  'amenities',
  'withoutAllergens',
  'cuisines',
  'area',
];

interface FilterSheetProps extends FilterEditorProps {
  sections: FilterSectionName[];
  onClose: () => void;
}

/** Edits a copy of `filter`, which reaches `onChange` when the guest applies it. */
export function FilterSheet({
  sections,
  filter,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filter);
  const singleSection = sections.length === 1 ? sections[0] : undefined;
  const editorProps = {
    filter: draft,
    onChange: (changes: SearchFilter) => setDraft({ ...draft, ...changes }),
  };

  function resetDraft(): void {
    const clearedFields = Object.fromEntries(
      sections.map((name) => [FILTER_SECTION_FIELDS[name], undefined]),
    );
    // The area names the list that the guest opened, so only its own sheet resets it.
    setDraft({
      ...draft,
      ...clearedFields,
      ...(!singleSection && { area: draft.area, openNow: undefined }),
    });
  }

  function applyDraft(): void {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet
      title={t(`filter.${singleSection ?? 'title'}`)}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button variant="secondary" isFlexible label={t('filter.reset')} onPress={resetDraft} />
          <Button isFlexible label={t('filter.apply')} onPress={applyDraft} />
        </Row>
      }
    >
      {singleSection ? (
        <FilterSection name={singleSection} {...editorProps} />
      ) : (
        sections.map((name) => (
          <Section key={name} variant="field" title={t(`filter.${name}`)}>
            <FilterSection name={name} {...editorProps} />
          </Section>
        ))
      )}
    </Sheet>
  );
}
