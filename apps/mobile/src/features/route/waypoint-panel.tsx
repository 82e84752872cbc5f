import { MAX_VIA_POINTS } from '@restaurant-finder/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Divider } from '@/components/divider';
import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/navigate-back';
import { Column, Row } from '@/components/stack';

import { usePanelStyles } from './use-panel-styles';
import { WaypointRow } from './waypoint-row';
import { getWaypointRole, type Waypoint, type WaypointEdit } from './waypoints';

const MAX_HEIGHT_RATIO = 0.26;

interface WaypointPanelProps {
  waypoints: Waypoint[];
  onChange: (waypoints: Waypoint[]) => void;
  onEdit: (edit: WaypointEdit) => void;
}

export function WaypointPanel({ waypoints, onChange, onEdit }: WaypointPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = usePanelStyles();
  const { height } = useWindowDimensions();

  return (
    <Row align="flex-start" style={styles.panel}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
        {waypoints.map((waypoint, index) => {
          const role = getWaypointRole(index, waypoints.length);
          return (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <WaypointRow
                role={role}
                waypoint={waypoint}
                onPress={() => onEdit({ role, index, replacedCount: 1 })}
                onRemove={() => onChange(waypoints.filter((_, otherIndex) => otherIndex !== index))}
              />
            </Fragment>
          );
        })}
      </ScrollView>
      <Column justify="space-between" style={{ alignSelf: 'stretch' }}>
        <IconButton
          icon={ArrowUpDown}
          label={t('route.reverse')}
          onPress={() => onChange([...waypoints].reverse())}
        />
        <IconButton
          icon={Plus}
          label={t('route.addVia')}
          isDisabled={waypoints.length - 2 >= MAX_VIA_POINTS}
          onPress={() => onEdit({ role: 'via', index: waypoints.length - 1, replacedCount: 0 })}
        />
      </Column>
    </Row>
  );
}
