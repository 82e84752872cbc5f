import type { ManagedVenue } from '@restaurant-finder/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuImport } from '@/api/management';
import { useFinishEditing } from '../editor/use-finish-editing';
import { VenueScreen } from '../editor/venue-screen';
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

export function MenuImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueScreen title={t('operator.import.title')}>
      {(venue) => <MenuImportFlow venue={venue} />}
    </VenueScreen>
  );
}
