import CalendarX from 'lucide-react-native/icons/calendar-x';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useDeleteAccount } from '@/api/account';
import { FormBody } from '@/components/form-body';
import { Header } from '@/components/header';
import { Icon } from '@/components/icon';
import { Intro } from '@/components/intro';
import { ListGroup } from '@/components/list-group';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { Row } from '@/components/stack';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';

import { ExportRow } from './export-row';

const CONSEQUENCES = [
  { key: 'bookings', icon: CalendarX },
  { key: 'contact', icon: UserRoundX },
  { key: 'lists', icon: HeartOff },
  { key: 'venues', icon: Store },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { alert, toast } = useAdapters();
  const deleteAccount = useDeleteAccount();

  function leaveScreen(): void {
    toast.show(t('account.deletion.done'), 'success');
    navigateBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await alert.confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate(undefined, { onSuccess: leaveScreen });
  }

  return (
    <Screen>
      <Header title={t('account.deletion.title')} />
      <SignInGate>
        <FormBody
          footer={
            <SubmitButton
              variant="danger"
              label={t('account.deletion.title')}
              mutation={deleteAccount}
              onPress={confirmDeletion}
            />
          }
        >
          <Intro illustration="luggage" title={t('account.deletion.heading')} />
          {CONSEQUENCES.map(({ key, icon }) => (
            <Row key={key} gap="md" align="flex-start">
              <Icon icon={icon} size={22} color="textSecondary" />
              <Text>{t(`account.deletion.${key}`)}</Text>
            </Row>
          ))}
          <ListGroup>
            <ExportRow />
          </ListGroup>
        </FormBody>
      </SignInGate>
    </Screen>
  );
}
