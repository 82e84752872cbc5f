import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/navigate-back';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';

import { usePanelStyles } from './use-panel-styles';
import { useWaypointName } from './use-waypoint-name';
import type { Waypoint } from './waypoints';

export function NavigationBanner({
  destination,
}: {
  destination: Waypoint | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const styles = usePanelStyles();
  const name = useWaypointName(destination);
  return (
    <Row gap="xs" style={styles.panel}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      <Text role="heading" variant="bodyStrong" numberOfLines={2}>
        {t('route.navigating', { destination: name })}
      </Text>
    </Row>
  );
}
