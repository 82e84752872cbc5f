import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useWaypointName } from './use-waypoint-name';
import type { Waypoint, WaypointRole } from './waypoints';

const ROLE_ICONS = { start: CircleDot, via: Circle, destination: MapPin };

interface WaypointRowProps {
  role: WaypointRole;
  waypoint: Waypoint;
  onPress: () => void;
  onRemove: () => void;
}

export function WaypointRow({ role, waypoint, onPress, onRemove }: WaypointRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useWaypointName(waypoint);
  const label = name ?? t(role === 'start' ? 'route.chooseStart' : 'route.chooseDestination');
  return (
    <Row>
      <Touchable
        aria-label={`${t(`route.${role}`)}: ${label}`}
        onPress={onPress}
        style={styles.field}
      >
        <Icon
          icon={waypoint === 'position' ? LocateFixed : ROLE_ICONS[role]}
          size={18}
          color={role === 'destination' ? 'accent' : 'text'}
        />
        <Text
          variant="bodyStrong"
          color={name ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
      </Touchable>
      {role === 'via' && (
        <Touchable
          aria-label={t('route.removeVia', { name })}
          onPress={onRemove}
          style={styles.remove}
        >
          <Icon icon={X} size={18} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  remove: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
