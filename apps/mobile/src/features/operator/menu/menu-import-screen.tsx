import type { ManagedVenue } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMenuImport } from '@/api/venue-content';
import { SkeletonBlock } from '@/components/skeleton';

import { VenueScreen } from '../editor/operator-screen';
import { FieldsSkeleton, ParagraphSkeleton, ScreenSkeleton } from '../editor/skeletons';
import { useFinishEditing } from '../editor/use-finish-editing';
import { ImportPreview } from './import-preview';
import { ImportSource } from './import-source';

function MenuImportFlow({ venue }: { venue: ManagedVenue }): ReactElement {
  const menuImport = useMenuImport();
  const [pastedText, setPastedText] = useState('');
  const preview = menuImport.data;
  const hasDishes = preview !== undefined && preview.sections.length > 0;
  const { finishSave } = useFinishEditing(hasDishes || pastedText !== '');

  return hasDishes ? (
    <ImportPreview
      venue={venue}
      preview={preview}
      onBack={menuImport.reset}
      onSaved={() => finishSave()}
    />
  ) : (
    <ImportSource menuImport={menuImport} pastedText={pastedText} onChangeText={setPastedText} />
  );
}

function MenuImportSkeleton(): ReactElement {
  return (
    <ScreenSkeleton>
      <ParagraphSkeleton />
      <SkeletonBlock height={104} />
      <ParagraphSkeleton />
      <SkeletonBlock height={52} />
      <FieldsSkeleton fieldCount={1} />
    </ScreenSkeleton>
  );
}

export function MenuImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueScreen title={t('operator.import.title')} skeleton={<MenuImportSkeleton />}>
      {(venue) => <MenuImportFlow venue={venue} />}
    </VenueScreen>
  );
}
