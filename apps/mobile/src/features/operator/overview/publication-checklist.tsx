import {
  hasKnownHours,
  type ManagedVenue,
  type PublicationRequirement,
} from '@restaurant-finder/domain';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SplitRow } from '@/components/split-row';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { openVenuePage, type VenuePage } from '../editor/venue-routes';

interface Step {
  name: PublicationRequirement | 'hours' | 'photos' | 'prices';
  isDone: boolean;
  isOptional?: boolean;
  onPress: () => void;
}

function StepRow({ name, isDone, isOptional, onPress }: Step): ReactElement {
  const { t } = useTranslation();
  const label = t(`operator.checklist.${name}`);
  const openState = isOptional ? 'recommended' : 'missing';
  const state = t(`operator.checklist.${isDone ? 'done' : openState}`);
  return (
    <Touchable aria-label={`${label}, ${state}`} onPress={onPress} style={styles.row}>
      <Icon
        icon={isDone ? CircleCheck : CircleDashed}
        color={isDone ? 'success' : 'textSecondary'}
      />
      <Column isFlexible>
        <SplitRow
          align="center"
          trailing={
            !isDone && (
              <View>
                <Badge tone={isOptional ? 'neutral' : 'warning'} label={state} />
              </View>
            )
          }
        >
          <Text color={isDone ? 'textSecondary' : 'text'}>{label}</Text>
        </SplitRow>
      </Column>
    </Touchable>
  );
}

export function PublicationChecklist({
  venue,
  unmetRequirements,
}: {
  venue: ManagedVenue;
  unmetRequirements: PublicationRequirement[];
}): ReactElement {
  const { t } = useTranslation();
  const openPage = (page: VenuePage) => () => openVenuePage(venue.id, page);
  const steps: Step[] = [
    {
      name: 'verification',
      isDone: !unmetRequirements.includes('verification'),
      onPress: () => router.dismissTo('/operator'),
    },
    {
      name: 'contact',
      isDone: !unmetRequirements.includes('contact'),
      onPress: openPage('profile'),
    },
    {
      name: 'description',
      isDone: !unmetRequirements.includes('description'),
      onPress: openPage('profile'),
    },
    {
      name: 'hours',
      isOptional: true,
      isDone: hasKnownHours(venue.schedule),
      onPress: openPage('hours'),
    },
    {
      name: 'photos',
      isOptional: true,
      isDone: venue.photos.length > 0,
      onPress: openPage('photos'),
    },
    {
      name: 'prices',
      isOptional: true,
      isDone: venue.menu.length + venue.offers.length > 0,
      onPress: openPage('menu'),
    },
  ];
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {unmetRequirements.length > 0
          ? t('operator.checklist.remaining', { count: unmetRequirements.length })
          : t('operator.checklist.ready')}
      </Text>
      <Column>
        {steps.map((step) => (
          <StepRow key={step.name} {...step} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
