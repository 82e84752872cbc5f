import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';

import { Notice } from './notice';

/** States why a mutation failed. Put it above the form's button, which retries. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice tone="danger" icon={CircleAlert} message={t(`errors.${getFailureCode(error)}`)} />;
}
