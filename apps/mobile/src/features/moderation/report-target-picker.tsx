import type { VenueDetail } from '@restaurant-finder/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-group';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { RemotePhoto } from '@/components/venue/remote-photo';
import { VenuePicture } from '@/components/venue/venue-picture';
import { radius } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { listReportTargets, type ReportTarget } from './report-targets';

interface ReportTargetPickerProps {
  venue: VenueDetail;
  value: ReportTarget;
  onChange: (target: ReportTarget) => void;
}

function TargetOptions({ venue, value, onChange }: ReportTargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const targets = listReportTargets(venue, t);
  const isSelected = (target: ReportTarget): boolean => target.targetId === value.targetId;
  const photoTiles = targets.flatMap((target) =>
    target.photo ? (
      <Touchable
        key={target.targetId}
        role="radio"
        aria-label={target.label}
        aria-checked={isSelected(target)}
        onPress={() => onChange(target)}
        style={[styles.tile, isSelected(target) && styles.selectedTile]}
      >
        <RemotePhoto photo={target.photo} size="thumbnail" style={styles.photo} />
      </Touchable>
    ) : (
      []
    ),
  );
  return (
    <>
      <ListGroup>
        {targets
          .filter((target) => !target.photo)
          .map((target) => (
            <ListRow
              key={target.targetId}
              label={target.label}
              description={t(`moderation.targetTypes.${target.targetType}`)}
              isChecked={isSelected(target)}
              trailingIcon={isSelected(target) ? Check : null}
              onPress={() => onChange(target)}
            />
          ))}
      </ListGroup>
      {photoTiles.length > 0 && (
        <Section variant="field" title={t('moderation.report.photos')}>
          <Row isWrapping>{photoTiles}</Row>
        </Section>
      )}
    </>
  );
}

export function ReportTargetPicker({
  venue,
  value,
  onChange,
}: ReportTargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectTarget(target: ReportTarget): void {
    setIsOpen(false);
    onChange(target);
  }

  return (
    <Section variant="field" title={t('moderation.report.target')}>
      <ListGroup>
        <ListRow
          label={value.label}
          description={
            value.targetType === 'venue' ? t('moderation.report.wholeVenue') : venue.name
          }
          trailingIcon={ChevronsUpDown}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {value.photo && <VenuePicture venue={{ ...venue, coverPhoto: value.photo }} />}
      {isOpen && (
        <Sheet title={t('moderation.report.target')} onClose={() => setIsOpen(false)}>
          <TargetOptions venue={venue} value={value} onChange={selectTarget} />
        </Sheet>
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: '25%', aspectRatio: 1, padding: 3, borderRadius: radius.button },
  selectedTile: { backgroundColor: colors.text },
  photo: { flex: 1, borderRadius: radius.small },
}));
