import type { Area, Coordinates } from '@restaurant-finder/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { getFailureCode } from '@/api/errors';
import { useTownCenter } from '@/api/managed-venues';
import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/chip';
import { Footer } from '@/components/footer';
import { Header } from '@/components/header';
import { PinPlacementMap } from '@/components/map/pin-placement-map';
import { useLocateGuest } from '@/components/map/use-locate-guest';
import { Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useConfirmDiscard } from '@/components/use-discard-confirmation';
import { usePosition } from '@/state/use-location';
import { spacing } from '@/theme/tokens';

const CENTER_OF_GERMANY = { lat: 51.1634, lng: 10.4477 };

interface PinModalProps {
  address: { postcode: string; town: string };
  area: Area;
  savedPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

/** The map has a screen of its own, since a drag on it would otherwise scroll the form. */
export function PinModal({
  address,
  area,
  savedPin,
  onConfirm,
  onClose,
}: PinModalProps): ReactElement {
  const { t } = useTranslation();
  const locateUser = useLocateGuest();
  const confirmDiscard = useConfirmDiscard();
  const position = usePosition();
  const { data: townCenter, error } = useTownCenter(address);
  const [placedPin, setPlacedPin] = useState(savedPin);
  const pin = placedPin ?? townCenter ?? position ?? CENTER_OF_GERMANY;
  const isTownUnknown =
    !placedPin && address.town !== '' && getFailureCode(error) === 'ADDRESS_NOT_FOUND';

  async function moveToPosition(): Promise<void> {
    const currentPosition = await locateUser();
    if (currentPosition) setPlacedPin(currentPosition);
  }

  async function dismiss(): Promise<void> {
    if (placedPin === savedPin || (await confirmDiscard())) onClose();
  }

  function confirmPin(): void {
    onConfirm({ lat: pin.lat, lng: pin.lng });
    onClose();
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismiss}
    >
      <Screen>
        <Header title={t('operator.pin.title')} dismissal="close" onDismiss={dismiss} />
        <Column gap="xs" isFlexible style={{ paddingVertical: spacing.xs }}>
          <Column gap="md" isInset isFlexible>
            <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
              {t(isTownUnknown ? 'operator.pin.unknownAddress' : 'operator.pin.instruction')}
            </Text>
            <PinPlacementMap area={area} value={pin} onChange={setPlacedPin} />
          </Column>
          <ChipBar>
            <Chip
              role="button"
              icon={LocateFixed}
              label={t('operator.pin.usePosition')}
              onPress={moveToPosition}
            />
            {townCenter && (
              <Chip
                role="button"
                icon={MapPinIcon}
                label={townCenter.town}
                onPress={() => setPlacedPin(townCenter)}
              />
            )}
          </ChipBar>
        </Column>
        <Footer>
          <Button
            label={t('operator.pin.confirm')}
            isDisabled={!placedPin && !townCenter}
            onPress={confirmPin}
          />
        </Footer>
      </Screen>
    </Modal>
  );
}
