import type { ReportInput, ReportTargetType, VenueDetail } from '@restaurant-finder/domain';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/list-group';
import { OptionSheet } from '@/components/option-sheet';
import { Section } from '@/components/section';
import { VenuePicture } from '@/components/venue/venue-picture';
import { joinParts } from '@/i18n/format-dates';

export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;

interface ReportTargetPickerProps {
  venue: VenueDetail;
  value: ReportTarget;
  onChange: (target: ReportTarget) => void;
}

/** Selects the venue itself, or one of its photos, specials and events. */
export function ReportTargetPicker({
  venue,
  value,
  onChange,
}: ReportTargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const photos = [...venue.photos, ...venue.events.flatMap((event) => event.photo ?? [])];
  // A weekly special repeats its titles, of which the next occurrence stands for all.
  const specials = venue.specials.filter(
    (special) => venue.specials.find(({ title }) => title === special.title) === special,
  );
  const options: { value: string; targetType: ReportTargetType; label: string }[] = [
    { value: venue.id, targetType: 'venue', label: t('moderation.report.wholeVenue') },
    ...photos.map(({ id }, index) => ({
      value: id,
      targetType: 'photo' as const,
      label: t('moderation.report.photo', { number: index + 1 }),
    })),
    ...specials.map(({ id, title }) => ({
      value: id,
      targetType: 'special' as const,
      label: joinParts(t('moderation.targetTypes.special'), title),
    })),
    ...venue.events.map(({ id, title }) => ({
      value: id,
      targetType: 'event' as const,
      label: joinParts(t('moderation.targetTypes.event'), title),
    })),
  ];
  const selectedPhoto = photos.find((photo) => photo.id === value.targetId);

  function selectTarget(targetId: string): void {
    const option = options.find((candidate) => candidate.value === targetId);
    if (option) onChange({ targetType: option.targetType, targetId });
  }

  return (
    <Section variant="field" title={t('moderation.report.target')}>
      <ListGroup>
        <ListRow
          label={options.find((option) => option.value === value.targetId)?.label ?? ''}
          description={venue.name}
          trailingIcon={ChevronsUpDown}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {selectedPhoto && <VenuePicture venue={{ ...venue, coverPhoto: selectedPhoto }} />}
      {isOpen && (
        <OptionSheet
          title={t('moderation.report.target')}
          options={options}
          value={value.targetId}
          onSelect={selectTarget}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}
