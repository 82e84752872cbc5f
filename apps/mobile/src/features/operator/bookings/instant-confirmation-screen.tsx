import {
  INSTANT_CONFIRMATION_RANGES,
  type InstantConfirmation,
  type ManagedVenue,
} from '@restaurant-finder/domain';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetInstantConfirmation } from '@/api/booking-settings';
import { Divider } from '@/components/divider';
import { FormBody } from '@/components/form-body';
import { Intro } from '@/components/intro';
import { Notice } from '@/components/notice';
import { Stepper } from '@/components/stepper';

import { EditorScreen } from '../editor/editor-screen';
import { SaveFooter } from '../editor/save-footer';
import { EntriesSkeleton, IntroSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { ToggleRow } from '../editor/toggle';
import { useFinishEditing } from '../editor/use-finish-editing';

const DEFAULT_SETTINGS: InstantConfirmation = {
  seatCount: 20,
  durationMinutes: 120,
  maxPartySize: 6,
  leadMinutes: 60,
};

const STEPPERS = [
  { name: 'seatCount', step: 1 },
  { name: 'maxPartySize', step: 1 },
  { name: 'durationMinutes', step: 30 },
  { name: 'leadMinutes', step: 30 },
] as const;

function InstantConfirmationForm({ venue }: { venue: ManagedVenue }): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSetInstantConfirmation();
  const savedSettings = venue.instantConfirmation;
  const [settings, setSettings] = useState(savedSettings);
  const { finishSave } = useFinishEditing(settings !== savedSettings);

  function save(): void {
    saveSettings.mutate(
      { venueId: venue.id, version: venue.version, instantConfirmation: settings },
      { onSuccess: () => finishSave() },
    );
  }

  return (
    <FormBody footer={<SaveFooter mutation={saveSettings} onSave={save} />}>
      <Intro
        illustration="serviceBell"
        title={t('operator.instant.heading')}
        message={t('operator.instant.introduction')}
      />
      <ToggleRow
        label={t('operator.instant.isEnabled')}
        isOn={settings !== null}
        onChange={(isOn) => setSettings(isOn ? (savedSettings ?? DEFAULT_SETTINGS) : null)}
      />
      {settings && (
        <>
          <Divider />
          {STEPPERS.map(({ name, step }) => (
            <Stepper
              key={name}
              {...INSTANT_CONFIRMATION_RANGES[name]}
              step={step}
              label={t(`operator.instant.labels.${name}`)}
              description={t(`operator.instant.descriptions.${name}`)}
              value={settings[name]}
              onChange={(value) => setSettings({ ...settings, [name]: value })}
            />
          ))}
          <Notice tone="neutral" icon={Info} message={t('operator.instant.hint')} />
        </>
      )}
    </FormBody>
  );
}

export function InstantConfirmationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen
      title={t('operator.instant.title')}
      skeleton={
        <ScreenSkeleton>
          <IntroSkeleton />
          <EntriesSkeleton rowCount={1} trailing="switch" />
        </ScreenSkeleton>
      }
    >
      {(venue) => <InstantConfirmationForm venue={venue} />}
    </EditorScreen>
  );
}
