import { hasKnownHours, type ManagedVenue, WEEKDAYS } from '@restaurant-finder/domain';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetSchedule } from '@/api/managed-venues';
import { FormBody } from '@/components/form-body';
import { Notice } from '@/components/notice';
import { SkeletonBlock } from '@/components/skeleton';
import { Row } from '@/components/stack';

import { EditorScreen } from '../editor/editor-screen';
import { SaveFooter } from '../editor/save-footer';
import { ScreenSkeleton } from '../editor/skeletons';
import { useFinishEditing } from '../editor/use-finish-editing';
import { ExceptionRows } from './exception-rows';
import { WeekdayRows } from './weekday-rows';

function HoursForm({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const saveSchedule = useSetSchedule();
  const [schedule, setSchedule] = useState(venue.schedule);
  const { finishSave } = useFinishEditing(schedule !== venue.schedule);

  function save(): void {
    saveSchedule.mutate(
      { venueId: venue.id, version: venue.version, schedule },
      { onSuccess: () => finishSave() },
    );
  }

  return (
    <FormBody footer={<SaveFooter mutation={saveSchedule} onSave={save} />}>
      {!hasKnownHours(venue.schedule) && (
        <Notice tone="neutral" icon={Info} message={t('operator.hours.unknownHint')} />
      )}
      <WeekdayRows schedule={schedule} onChange={setSchedule} />
      <ExceptionRows schedule={schedule} onChange={setSchedule} />
    </FormBody>
  );
}

function HoursSkeleton(): ReactElement {
  return (
    <ScreenSkeleton>
      {WEEKDAYS.map((weekday) => (
        <Row key={weekday} gap="lg">
          <SkeletonBlock width={26} height={16} />
          <Row isFlexible>
            <SkeletonBlock width="60%" height={34} borderRadius={10} />
          </Row>
          <SkeletonBlock width={52} height={31} />
        </Row>
      ))}
      <SkeletonBlock width="36%" height={22} />
      <SkeletonBlock height={104} />
    </ScreenSkeleton>
  );
}

export function HoursScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen title={t('operator.hours.title')} skeleton={<HoursSkeleton />}>
      {(venue) => <HoursForm venue={venue} />}
    </EditorScreen>
  );
}
