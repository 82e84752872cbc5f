import {
  MAX_DETAILS_LENGTH,
  REPORT_REASONS,
  type ReportReason,
  type VenueDetail,
} from '@restaurant-finder/domain';
import { useLocalSearchParams } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useCreateReport } from '@/api/moderation';
import { useVenue } from '@/api/venues';
import { FieldError } from '@/components/field-error';
import { FormBody } from '@/components/form-body';
import { Header } from '@/components/header';
import { ListGroup, ListRow } from '@/components/list-group';
import { navigateBack } from '@/components/navigate-back';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useDiscardConfirmation } from '@/components/use-discard-confirmation';
import { spacing } from '@/theme/tokens';

import { ReportTargetPicker } from './report-target-picker';
import { getVenueTarget } from './report-targets';

function ReportForm({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const createReport = useCreateReport();
  const [target, setTarget] = useState(getVenueTarget(venue));
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const markSaved = useDiscardConfirmation(note !== '');
  const { targetType, targetId } = target;
  const reasons = REPORT_REASONS.filter((option) => option !== 'closed' || targetType === 'venue');
  const reason = reasons.find((option) => option === selectedReason);

  function confirmAndClose(): void {
    markSaved();
    toast.show(t('moderation.report.sent'), 'success');
    navigateBack();
  }

  function submit(): void {
    setWasSubmitted(true);
    if (reason)
      createReport.mutate({ targetType, targetId, reason, note }, { onSuccess: confirmAndClose });
  }

  const footer = (
    <>
      <FieldError
        message={wasSubmitted && !reason ? t('moderation.report.reasonRequired') : undefined}
      />
      <SubmitButton
        label={t('moderation.report.submit')}
        mutation={createReport}
        onPress={submit}
      />
    </>
  );

  return (
    <FormBody footer={footer}>
      <Text color="textSecondary">{t('moderation.report.introduction')}</Text>
      <ReportTargetPicker venue={venue} value={target} onChange={setTarget} />
      <Section variant="field" title={t('moderation.report.reason')}>
        <ListGroup>
          {reasons.map((option) => (
            <ListRow
              key={option}
              label={t(`moderation.reasons.${option}`)}
              isChecked={option === reason}
              trailingIcon={option === reason ? CircleCheck : Circle}
              onPress={() => setSelectedReason(option)}
            />
          ))}
        </ListGroup>
      </Section>
      <TextField
        label={t('moderation.report.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
    </FormBody>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="sm" style={{ paddingTop: spacing.md }}>
        <SkeletonBlock height={14} />
        <SkeletonBlock width="50%" height={14} />
      </Column>
      <SkeletonBlock width="36%" height={16} />
      <SkeletonBlock height={62} />
      <SkeletonBlock width="42%" height={16} />
      <SkeletonBlock height={317} />
    </Skeleton>
  );
}

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVenue(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <Header title={t('moderation.report.title')} />
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(venue) => <ReportForm venue={venue} />}
      </QueryView>
    </Screen>
  );
}
