import { LOCALES } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-group';
import { OptionSheet } from '@/components/option-sheet';
import { useActiveTown } from '@/state/use-location';
import { useSetting } from '@/state/use-settings';

const LANGUAGES = ['device', ...LOCALES] as const;
const UNITS = ['kilometers', 'miles'] as const;

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [units, setUnits] = useSetting('units');
  const activeTown = useActiveTown();
  const [openSheet, setOpenSheet] = useState<'language' | 'units' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={MapPin}
          label={t('towns.title')}
          value={activeTown?.name}
          onPress={() => router.navigate('/towns')}
        />
        <ListRow
          icon={Languages}
          label={t('account.language')}
          value={t(`account.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={Ruler}
          label={t('account.units')}
          value={t(`account.unitNames.${units}`)}
          onPress={() => setOpenSheet('units')}
        />
      </ListGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('account.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
          value={language}
          onSelect={setLanguage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'units' && (
        <OptionSheet
          title={t('account.units')}
          options={UNITS.map((value) => ({ value, label: t(`account.unitNames.${value}`) }))}
          value={units}
          onSelect={setUnits}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
