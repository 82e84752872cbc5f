import {
  MAX_DETAILS_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_PROOF_NOTE_LENGTH,
  OperatorRequestInput,
  type VenueDetail,
} from '@restaurant-finder/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useCreateOperatorRequest } from '@/api/operator-requests';
import { useVenue } from '@/api/venues';
import { FormBody } from '@/components/form-body';
import { FormTextField } from '@/components/form-text-field';
import { Intro } from '@/components/intro';
import { standardSchemaResolver } from '@/components/standard-schema-resolver';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';

import { NEXT_INPUT_PROPS } from '../editor/input-props';
import { OperatorScreen, QueryScreen } from '../editor/operator-screen';
import { SaveFooter } from '../editor/save-footer';
import { FieldsSkeleton, IntroSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { useVenueParameters } from '../editor/venue-routes';

const ApplicationValues = OperatorRequestInput.omit('venueId');

function ApplicationForm({ claimedVenue }: { claimedVenue?: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const createRequest = useCreateOperatorRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(ApplicationValues),
    defaultValues: { companyName: claimedVenue?.name ?? '', proofNote: '' },
  });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  function showConsole(): void {
    markSaved();
    toast.show(t('operator.application.sent'), 'success');
    router.dismissTo('/operator');
  }

  const submit = handleSubmit((values) =>
    createRequest.mutate(
      { ...values, ...(claimedVenue && { venueId: claimedVenue.id }) },
      { onSuccess: showConsole },
    ),
  );

  return (
    <FormBody
      footer={
        <SaveFooter
          mutation={createRequest}
          label={t('operator.application.submit')}
          onSave={submit}
        />
      }
    >
      <Intro
        illustration="serviceBell"
        title={t(
          claimedVenue ? 'operator.application.claimHeading' : 'operator.application.heading',
        )}
        message={
          claimedVenue
            ? t('operator.application.claimIntroduction', { name: claimedVenue.name })
            : t('operator.application.introduction')
        }
      />
      <FormTextField
        control={control}
        name="companyName"
        label={t('operator.application.companyName')}
        invalidMessage={t('operator.fields.nameRequired')}
        maxLength={MAX_TITLE_LENGTH}
        textContentType="organizationName"
        autoCapitalize="words"
        {...NEXT_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="proofNote"
        label={t('operator.application.proofNote')}
        hint={t('operator.application.proofHint')}
        invalidMessage={t('operator.application.proofRequired', { count: MIN_PROOF_NOTE_LENGTH })}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
    </FormBody>
  );
}

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t('operator.application.title')}>
      <ApplicationForm />
    </OperatorScreen>
  );
}

export function ClaimScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('operator.application.claimTitle')}
      query={useVenue(useVenueParameters().venueId)}
      skeleton={
        <ScreenSkeleton>
          <IntroSkeleton />
          <FieldsSkeleton fieldCount={2} />
        </ScreenSkeleton>
      }
    >
      {(venue) => <ApplicationForm claimedVenue={venue} />}
    </QueryScreen>
  );
}
