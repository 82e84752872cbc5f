import type { ReactElement } from 'react';

import { Header } from '@/components/header';
import { NotFoundState } from '@/components/query-view';
import { Screen } from '@/components/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <Header />
      <NotFoundState />
    </Screen>
  );
}
